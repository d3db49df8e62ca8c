import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import Sortable from "react-native-sortables";
import { usePalette } from "@/hooks/useLook";
import { useActions } from "@/hooks/useStore";
import type { ChecklistItem } from "@/lib/records";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/theme/tokens";
import { AppText } from "../basics/AppText";
import { Icon } from "../basics/Icon";
import { layout } from "../basics/layout";
import { Row } from "../basics/Row";
import { Tick } from "../basics/Tick";

export interface ItemCommand {
  label: string;
  run: () => void;
}

interface Props {
  item: ChecklistItem;
  commands: readonly ItemCommand[];
  onEdit: () => void;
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

export function ChecklistRow({ item, commands, onEdit }: Props): ReactNode {
  const { updateChecklistItem, deleteRecord } = useActions();
  const ground = { backgroundColor: usePalette().card };
  // A mouse ends a swipe with a click, which must not open the editor.
  const isSwiping = useRef(false);
  return (
    <View style={[styles.row, ground]}>
      <Swipeable
        containerStyle={styles.swipeable}
        rightThreshold={SWIPE_TO_DELETE}
        renderRightActions={renderDeleteSign}
        onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
        onSwipeableClose={() => (isSwiping.current = false)}
        onSwipeableWillOpen={() => deleteRecord("checklistItems", item.id)}
      >
        <Row
          title={item.text}
          showsWholeTitle
          tone={item.done ? "secondary" : "text"}
          control={
            <Tick
              label={item.text}
              checked={item.done}
              onChange={(done) => updateChecklistItem(item.id, { done })}
            />
          }
          accessibilityHint="Edits this item"
          accessibilityActions={commands.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            commands.find(({ label }) => label === nativeEvent.actionName)?.run()
          }
          onPress={() => isSwiping.current || onEdit()}
          style={ground}
        />
      </Swipeable>
      <Sortable.Handle>
        <View testID={`Drag ${item.text}`} style={styles.handle}>
          <Icon name="reorder-three" tone="secondary" size={24} />
        </View>
      </Sortable.Handle>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: SPACE.xs, borderRadius: RADIUS.control },
  swipeable: { flex: 1, borderRadius: RADIUS.control },
  sign: { ...layout.row, paddingHorizontal: SPACE.lg },
  handle: { ...layout.centered, width: TOUCH_TARGET, height: TOUCH_TARGET },
});
