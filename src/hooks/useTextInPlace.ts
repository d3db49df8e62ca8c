import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";

interface TextInPlace {
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** Text that is saved on leaving its field, its screen or the app, and never on a keystroke. */
export function useTextInPlace(stored: string, save: (text: string) => void): TextInPlace {
  const [draft, setDraft] = useState<string | null>(null);
  const navigation = useNavigation();

  function saveDraft(): void {
    if (draft !== null && draft.trim() !== stored) save(draft.trim());
  }
  function finish(): void {
    saveDraft();
    setDraft(null);
  }

  const onLeaveApp = useEffectEvent(saveDraft);
  const onLeaveScreen = useEffectEvent(finish);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => onLeaveApp());
    const unsubscribe = navigation.addListener("blur", () => onLeaveScreen());
    return () => {
      subscription.remove();
      unsubscribe();
      onLeaveScreen();
    };
  }, [navigation]);

  return { value: draft ?? stored, onChangeText: setDraft, onBlur: finish };
}
