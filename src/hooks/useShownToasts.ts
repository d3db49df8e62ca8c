import type { Toast } from "@/store/state";
import { useAppState } from "./useStore";

const MOST_AT_ONCE = 3;

export function useShownToasts(): Toast[] {
  return useAppState((state) => state.toasts.slice(-MOST_AT_ONCE));
}
