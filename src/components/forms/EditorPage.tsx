import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useGo } from "@/hooks/useGo";
import { useGutter } from "@/hooks/useLook";
import { ON_FILL, RADIUS, SPACE } from "@/theme/tokens";
import { AppText } from "../basics/AppText";
import { Header } from "../basics/Header";
import { HeaderButton } from "../basics/HeaderButton";
import { Page } from "../basics/Page";
import { Tappable } from "../basics/Tappable";

interface Props {
  title: string;
  onSave: () => void;
  children: ReactNode;
}

/** The header stays put, so the keyboard can never cover Save. */
export function EditorPage({ title, onSave, children }: Props): ReactNode {
  const go = useGo();
  const save = (
    <Tappable onPress={() => onSave()} style={styles.save}>
      <AppText variant="label" maxFontSizeMultiplier={1.5} style={styles.saveLabel}>
        Save
      </AppText>
    </Tappable>
  );
  return (
    <>
      <View style={[styles.top, { paddingHorizontal: useGutter() }]}>
        <Header
          title={title}
          leading={<HeaderButton icon="close" label="Close" onPress={go.back} />}
          actions={save}
        />
      </View>
      <Page>
        <View style={styles.fields}>{children}</View>
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: SPACE.md },
  save: { paddingHorizontal: SPACE.lg, borderRadius: RADIUS.control, backgroundColor: ON_FILL.text },
  saveLabel: { color: ON_FILL.ink },
  fields: { gap: SPACE.lg },
});
