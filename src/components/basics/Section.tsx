import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, TOUCH_TARGET } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { TextButton, type TextButtonProps } from "./TextButton";

interface HeadingProps {
  icon: IconName;
  title: string;
  action?: TextButtonProps | false;
}

export function SectionHeading({ icon, title, action }: HeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Icon name={icon} />
      <AppText role="heading" aria-level={2} variant="heading" style={[layout.fill, layout.shrink]}>
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

export function Section({ children, ...heading }: HeadingProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeading {...heading} />
      <View style={layout.stack}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { ...layout.row, minHeight: TOUCH_TARGET + SPACE.xs, paddingTop: SPACE.xs },
  // The heading brings its own space above.
  section: { marginTop: -SPACE.sm },
});
