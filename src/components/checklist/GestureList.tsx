import { type ReactNode, useDeferredValue, useState } from "react";
import { type ScrollView, StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { usePalette } from "@/hooks/useLook";
import type { ChecklistItem } from "@/lib/records";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/theme/tokens";
import { AppText } from "../basics/AppText";
import { Icon } from "../basics/Icon";
import { layout } from "../basics/layout";

interface Props {
  items: ChecklistItem[];
  page: AnimatedRef<ScrollView>;
  renderRow: (item: ChecklistItem, isSwiping: boolean) => ReactNode;
  onReorder: (orderedIds: string[]) => void;
  onSwipeAway: (id: string) => void;
}

const SWIPE_TO_DELETE = 80;

function renderDeleteSign(): ReactNode {
  return (
    <View aria-hidden testID="swipe-sign" style={styles.sign}>
      <Icon name="trash" tone="danger" />
      <AppText variant="label" tone="danger" maxFontSizeMultiplier={1}>
        Delete
      </AppText>
    </View>
  );
}

function Grip({ item }: { item: ChecklistItem }): ReactNode {
  return (
    <View testID={`Drag ${item.text}`} style={styles.grip}>
      <Icon name="reorder-three" tone="secondary" size={24} />
    </View>
  );
}

/** Rows that can be dragged into order and swiped away. */
export function GestureList({ items, page, renderRow, onReorder, onSwipeAway }: Props): ReactNode {
  const line = [styles.line, { backgroundColor: usePalette().card }];
  const [swipedId, setSwipedId] = useState<string | null>(null);
  // Gestures cost more to set up than the rest of the screen, so its first frame has the same rows without them.
  const hasGestures = useDeferredValue(true, false);

  if (!hasGestures) {
    return items.map((item) => (
      <View key={item.id} style={line}>
        <View style={styles.row}>{renderRow(item, false)}</View>
        <Grip item={item} />
      </View>
    ));
  }
  return (
    <Sortable.Grid
      data={items}
      customHandle
      scrollableRef={page}
      dragActivationDelay={0}
      activeItemScale={1.02}
      overDrag="vertical"
      onDragEnd={({ data }) => onReorder(data.map(({ id }) => id))}
      renderItem={({ item }) => (
        <View style={line}>
          <Swipeable
            containerStyle={styles.row}
            rightThreshold={SWIPE_TO_DELETE}
            renderRightActions={renderDeleteSign}
            onSwipeableOpenStartDrag={() => setSwipedId(item.id)}
            onSwipeableClose={() => setSwipedId(null)}
            onSwipeableWillOpen={() => {
              setSwipedId(null);
              onSwipeAway(item.id);
            }}
          >
            {renderRow(item, item.id === swipedId)}
          </Swipeable>
          <Sortable.Handle>
            <Grip item={item} />
          </Sortable.Handle>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", paddingRight: SPACE.xs, borderRadius: RADIUS.control },
  row: { flex: 1, borderRadius: RADIUS.control },
  sign: { ...layout.row, paddingHorizontal: SPACE.lg },
  grip: { ...layout.centered, width: TOUCH_TARGET, height: TOUCH_TARGET },
});
