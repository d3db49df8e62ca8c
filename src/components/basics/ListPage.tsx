import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/theme/tokens";
import type { CardEdges } from "./Card";
import { usePageScrolling } from "./Page";

export interface ListItem {
  id: string;
  /** Neighbours of one kind share a card, and are recycled into each other. */
  kind?: string;
}

interface Props<Item extends ListItem> {
  items: readonly Item[];
  renderItem: (item: Item, edges: CardEdges) => ReactElement;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

const keyOf = ({ kind, id }: ListItem): string => `${kind} ${id}`;
const kindOf = ({ kind }: ListItem): string | undefined => kind;
/** Otherwise the list would follow a ticked row down to the Done group. */
const STAY_PUT = { disabled: true };
/** By default the first screenful is drawn two rows at a time, with a layout after each pair. */
const FIRST_PASS = { initialDrawBatchSize: 5 };

/** A page for any number of rows: only those in view are drawn. */
export function ListPage<Item extends ListItem>({ items, renderItem, children }: Props<Item>): ReactNode {
  const renderWithEdges = useCallback(
    ({ item, index }: { item: Item; index: number }) =>
      renderItem(item, {
        isFirst: items[index - 1]?.kind !== item.kind,
        isLast: items[index + 1]?.kind !== item.kind,
      }),
    [items, renderItem],
  );
  return (
    <FlashList
      {...usePageScrolling()}
      data={items}
      renderItem={renderWithEdges}
      keyExtractor={keyOf}
      getItemType={kindOf}
      maintainVisibleContentPosition={STAY_PUT}
      overrideProps={FIRST_PASS}
      ListHeaderComponent={<View style={styles.top}>{children}</View>}
    />
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACE.md, paddingBottom: SPACE.md },
});
