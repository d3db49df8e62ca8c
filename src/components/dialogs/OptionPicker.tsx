import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Option } from "@/lib/labels";
import { filterOptions } from "@/lib/views/search";
import { SPACE } from "@/theme/tokens";
import { AppText } from "../basics/AppText";
import { Dot } from "../basics/Dot";
import { Icon } from "../basics/Icon";
import { Row } from "../basics/Row";
import type { TextButtonProps } from "../basics/TextButton";
import { TextBox } from "../forms/TextBox";
import { Dialog } from "./Dialog";

interface Props<Value> {
  title: string;
  message?: string;
  options: readonly Option<Value>[];
  value?: Value;
  onPick: (value: Value) => void;
  onClose: () => void;
  actions?: readonly TextButtonProps[];
}

const ROW_HEIGHT = 48;
const ROWS_IN_VIEW = 6.5;

export function OptionPicker<Value extends string | null>({
  options,
  value,
  onPick,
  onClose,
  ...dialog
}: Props<Value>): ReactNode {
  const [query, setQuery] = useState("");
  const height = Math.min(options.length * useWindowDimensions().fontScale, ROWS_IN_VIEW) * ROW_HEIGHT;
  const list = options.length > 0 && (
    <View style={[styles.list, { height }]}>
      <FlashList
        data={filterOptions(options, query)}
        keyExtractor={(option) => option.value ?? ""}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <AppText variant="small" tone="secondary" centered>
            Nothing matches.
          </AppText>
        }
        renderItem={({ item }) => (
          <Row
            title={item.label}
            selected={item.value === value}
            leading={item.color && <Dot color={item.color} />}
            onPress={() => {
              onClose();
              onPick(item.value);
            }}
            style={styles.row}
          >
            {item.value === value && <Icon name="checkmark" />}
          </Row>
        )}
      />
    </View>
  );
  return (
    <Dialog {...dialog} onDismiss={onClose} list={list}>
      {options.length > ROWS_IN_VIEW && (
        <TextBox label="Filter" placeholder="Filter" value={query} onChangeText={setQuery} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, paddingHorizontal: SPACE.xs },
  row: { minHeight: ROW_HEIGHT },
});
