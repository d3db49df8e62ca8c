import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { type ComponentType, type ReactNode, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "@/components/shell/ErrorBoundary";
import { LookProvider } from "@/components/shell/LookProvider";
import { StoreContext } from "@/context/StoreContext";
import { useLifecycle } from "@/hooks/useLifecycle";
import { useAppState } from "@/hooks/useStore";
import type { Services } from "@/services/services";
import { createAppStore } from "@/store";
import { loadFonts } from "@/theme/fonts";
import AppStack from "./_stack";
import CrashScreen from "./crash";
import RecoveryScreen from "./recovery";

function Screens(): ReactNode {
  const launch = useAppState((state) => state.launch);
  useLifecycle();
  useEffect(() => hide(), []);
  return (
    <ErrorBoundary fallback={(retry) => <CrashScreen onRetry={retry} />}>
      {launch === "ready" ? <AppStack /> : <RecoveryScreen trouble={launch} />}
    </ErrorBoundary>
  );
}

/** Starts loading at once. The splash stays until the settings are read, so the wrong theme never shows. */
export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();
  const store = createAppStore(services);
  // If a font fails to load, the system's stands in.
  const loading = Promise.allSettled([store.actions.open(), loadFonts()]);

  return function App(): ReactNode {
    const [isLoaded, setIsLoaded] = useState(false);
    useEffect(() => void loading.then(() => setIsLoaded(true)), []);
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StoreContext value={store}>
            {isLoaded && (
              <LookProvider>
                <Screens />
              </LookProvider>
            )}
          </StoreContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
