import { StackActions, useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import type { StackRoutes } from "@/lib/routes";

type Visit = <Name extends keyof StackRoutes>(
  name: Name,
  ...params: undefined extends StackRoutes[Name] ? [StackRoutes[Name]?] : [StackRoutes[Name]]
) => void;

interface Go {
  to: Visit;
  insteadTo: Visit;
  back: () => void;
}

/** Only the screen in front may navigate, so a double tap moves once. */
export function useGo(): Go {
  const navigation = useNavigation();
  return useMemo(() => {
    const dispatch: typeof navigation.dispatch = (action) => {
      if (navigation.isFocused()) navigation.dispatch(action);
    };
    return {
      to: (name, ...[params]) => dispatch(StackActions.push(name, params)),
      insteadTo: (name, ...[params]) => dispatch(StackActions.replace(name, params)),
      back: () => dispatch(navigation.canGoBack() ? StackActions.pop() : StackActions.replace("Tabs")),
    };
  }, [navigation]);
}
