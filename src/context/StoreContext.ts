import { createContext, use } from "react";
import type { AppStore } from "@/store";

export const StoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error("useAppStore needs a StoreContext above it.");
  return store;
}
