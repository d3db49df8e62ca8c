import type { ReactNode, Ref } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGutter } from "@/hooks/useLook";
import { SPACE } from "@/theme/tokens";
import { layout } from "./layout";

/** Lets the last row scroll clear of a toast or the floating button. */
const FOOT_ROOM = 88;

export function usePageScrolling(): Omit<ScrollViewProps, "style"> {
  const paddingBottom = useSafeAreaInsets().bottom + FOOT_ROOM;
  return {
    keyboardShouldPersistTaps: "handled",
    automaticallyAdjustKeyboardInsets: true,
    contentContainerStyle: { paddingHorizontal: useGutter(), paddingTop: SPACE.md, paddingBottom },
  };
}

export function Page({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }): ReactNode {
  const { contentContainerStyle, ...scrolling } = usePageScrolling();
  return (
    <ScrollView ref={ref} {...scrolling} contentContainerStyle={[contentContainerStyle, layout.section]}>
      {children}
    </ScrollView>
  );
}
