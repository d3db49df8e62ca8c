import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useToggle } from "@/hooks/useToggle";
import { SPACE } from "@/theme/tokens";
import { HeaderButton } from "../basics/HeaderButton";
import { Icon, type IconName } from "../basics/Icon";
import { Row } from "../basics/Row";
import { Dialog } from "./Dialog";

export interface MenuItem {
  label: string;
  icon: IconName;
  run: () => void;
  tone?: "danger";
}

interface Props {
  title: string;
  items: readonly MenuItem[];
}

export function ActionMenu({ title, items, onDismiss }: Props & { onDismiss: () => void }): ReactNode {
  const rows = items.map(({ label, icon, run, tone }) => (
    <Row
      key={label}
      title={label}
      tone={tone}
      leading={<Icon name={icon} tone={tone} />}
      onPress={() => {
        onDismiss();
        run();
      }}
    />
  ));
  return (
    <Dialog title={title} onDismiss={onDismiss} list={<ScrollView style={styles.list}>{rows}</ScrollView>} />
  );
}

export function HeaderMenu(menu: Props): ReactNode {
  const { isOpen, open, close } = useToggle();
  return (
    <>
      <HeaderButton icon="ellipsis-horizontal" label="More actions" onPress={open} />
      {isOpen && <ActionMenu {...menu} onDismiss={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.xs },
});
