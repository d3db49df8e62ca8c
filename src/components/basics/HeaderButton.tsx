import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useGo } from "@/hooks/useGo";
import { ON_FILL, RADIUS } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function HeaderButton({ icon, label, onPress }: Props): ReactNode {
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={22} tone="onFill" />
    </Tappable>
  );
}

export const BackButton = memo(function BackButton(): ReactNode {
  return <HeaderButton icon="arrow-back" label="Back" onPress={useGo().back} />;
});

export function SearchButton(): ReactNode {
  const go = useGo();
  return <HeaderButton icon="search" label="Search" onPress={() => go.to("Search")} />;
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: RADIUS.pill, backgroundColor: ON_FILL.shade },
});
