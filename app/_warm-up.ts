import { FlashList } from "@shopify/flash-list";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { Gesture } from "react-native-gesture-handler";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { taskForm } from "@/lib/schema/forms";

const FIRST_DELAY_MS = 150;
const REST_MS = 30;

/** With inline requires, the first mention of a module evaluates it. These are in the order of first need. */
const STEPS = [
  () => FlashList,
  () => Animated,
  () => Gesture.LongPress(),
  () => useForm,
  () => [Sortable, Swipeable],
  () => taskForm(() => null).validate({}),
];

/** Loads the large libraries one at a time once the first screen is up, so that no tap waits for one. */
export function useWarmUp(): void {
  useEffect(() => {
    const waiting = [...STEPS];
    let timer = setTimeout(function step() {
      waiting.shift()?.();
      if (waiting.length > 0) timer = setTimeout(step, REST_MS);
    }, FIRST_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
