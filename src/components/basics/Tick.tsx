import type { ReactNode } from "react";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Tappable } from "./Tappable";

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Tick({ label, checked, onChange }: Props): ReactNode {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={layout.centered}
    >
      <Icon
        name={checked ? "checkmark-circle" : "ellipse-outline"}
        tone={checked ? "done" : "accent"}
        size={26}
      />
    </Tappable>
  );
}
