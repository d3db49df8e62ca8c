import { type ParamListBase, useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { type PropsWithChildren, type ReactNode, useLayoutEffect, useState } from "react";
import { createStore } from "zustand/vanilla";
import { StoreContext, useAppStore } from "./StoreContext";

/**
 * Gives a screen a view of the store that moves only while the screen is on top. A tick then costs the same
 * however many screens lie beneath, and a screen keeps its record while it slides away after a delete.
 */
export function ScreenStore({ children }: PropsWithChildren): ReactNode {
  const source = useAppStore();
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const { key } = useRoute();
  const isOnTop = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const [store] = useState(() => ({ ...source, state: createStore(() => source.state.getState()) }));

  useLayoutEffect(() => {
    const catchUp = (): void => store.state.setState(source.state.getState(), true);
    // A swipe back shows this screen before it is on top.
    if (!isOnTop) return navigation.addListener("transitionStart", catchUp);
    catchUp();
    return source.state.subscribe(() => {
      const { routes, index } = navigation.getState();
      if (routes[index]?.key === key) catchUp();
    });
  }, [isOnTop, key, navigation, source, store]);

  return <StoreContext value={store}>{children}</StoreContext>;
}
