import type { ReactNode } from "react";
import { Platform, type TextInputKeyPressEvent } from "react-native";
import { TextBox, type TextBoxProps } from "./TextBox";

/** A one-line box that wraps as it fills and keeps the lines of a paste. Enter submits it. */
export function WrappingBox(props: TextBoxProps): ReactNode {
  // A browser has no `submitBehavior`, and its multiline box starts two lines high.
  function submitOnEnter(event: TextInputKeyPressEvent): void {
    const { key, isComposing } = event.nativeEvent as { key: string; isComposing?: boolean };
    if (key !== "Enter" || isComposing) return;
    event.preventDefault();
    props.onSubmitEditing?.();
  }
  const inBrowser = Platform.OS === "web" && { numberOfLines: 1, onKeyPress: submitOnEnter };
  return <TextBox multiline enterKeyHint="done" submitBehavior="blurAndSubmit" {...inBrowser} {...props} />;
}
