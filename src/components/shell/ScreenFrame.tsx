import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useDeferredValue } from "react";
import { ScreenStore } from "@/context/ScreenStore";
import { useStopRequest } from "@/hooks/useStopRequest";
import { useAppState } from "@/hooks/useStore";
import { Backdrop } from "./Backdrop";
import { Flourish } from "./Flourish";
import { NotSavedNotice } from "./NotSavedNotice";
import { StoreDialogs } from "./StoreDialogs";
import { TimeZoneWatch } from "./TimeZoneWatch";
import { Toasts } from "./Toasts";

interface Props {
  isModal: boolean;
  hasTabBar: boolean;
  children: ReactNode;
}

function Overlays({ hasTabBar, isModal }: Omit<Props, "children">): ReactNode {
  const { isCelebrating, hasToasts } = useAppState((state) => ({
    isCelebrating: state.isCelebrating,
    hasToasts: state.toasts.length > 0,
  }));
  useStopRequest();
  // The change itself is drawn first, and the toast about it follows.
  const showsToasts = useDeferredValue(hasToasts);
  if (!useIsFocused()) return null;
  return (
    <>
      {isCelebrating && <Flourish />}
      {showsToasts && <Toasts hasTabBar={hasTabBar} offersLinks={!isModal} />}
      <StoreDialogs />
    </>
  );
}

/** Surrounds each screen of the stack. What the store has to say shows on whichever is in front. */
export function ScreenFrame({ children, ...screen }: Props): ReactNode {
  return (
    <ScreenStore>
      <Backdrop isModal={screen.isModal}>
        <NotSavedNotice />
        {children}
        <Overlays {...screen} />
        {screen.hasTabBar && <TimeZoneWatch />}
      </Backdrop>
    </ScreenStore>
  );
}
