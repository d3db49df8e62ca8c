import type { ReactNode } from "react";
import type { Tone } from "@/theme/tokens";
import { Icon, type IconName } from "../basics/Icon";
import { Row } from "../basics/Row";

interface Props {
  icon: IconName;
  iconTone?: Tone;
  title: string;
  details: string;
  onPress: () => void;
}

export function LinkRow({ icon, iconTone, onPress, ...texts }: Props): ReactNode {
  return (
    <Row {...texts} leading={<Icon name={icon} tone={iconTone} />} onPress={() => onPress()}>
      <Icon name="chevron-forward" tone="secondary" size={18} />
    </Row>
  );
}
