import type { ReactNode } from "react";
import { TextBox, type TextBoxProps } from "./TextBox";

export function SearchBox(props: Omit<TextBoxProps, "label">): ReactNode {
  return (
    <TextBox
      label="Search"
      placeholder="Search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      {...props}
    />
  );
}
