import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ThemeProvider, useTheme } from "react-native-paper";
import { Calendar, en, registerTranslation } from "react-native-paper-dates";
import { useDateFormat, useRecords } from "@/hooks/useStore";
import { dayOf, dayStart, FIRST_YEAR, LAST_YEAR } from "@/lib/dates/days";
import type { Day } from "@/lib/records";
import type { TextButtonProps } from "../basics/TextButton";
import { Dialog } from "./Dialog";

interface Props {
  title: string;
  value: Day | null;
  onPick: (day: Day) => void;
  onClose: () => void;
  actions?: readonly TextButtonProps[];
}

export function DayPicker({ title, value, onPick, onClose, actions }: Props): ReactNode {
  const { locale } = useDateFormat();
  const weekStart = useRecords((workspace) => workspace.settings.weekStart);
  // The app's words are English in every locale. Without a translation, the calendar shows raw keys.
  registerTranslation(locale, en);

  // The calendar fades its month's name, which takes secondary text below a contrast of 4.5.
  const theme = useTheme();
  const fullStrength = { ...theme, colors: { ...theme.colors, onSurfaceVariant: theme.colors.onSurface } };

  const calendar = (
    <View style={styles.calendar}>
      <ThemeProvider theme={fullStrength}>
        <Calendar
          mode="single"
          locale={locale}
          date={value === null ? undefined : new Date(dayStart(value))}
          startYear={FIRST_YEAR}
          endYear={LAST_YEAR}
          startWeekOnMonday={weekStart === "mon"}
          onChange={({ date }) => {
            onClose();
            if (date) onPick(dayOf(date));
          }}
        />
      </ThemeProvider>
    </View>
  );
  return <Dialog title={title} onDismiss={onClose} actions={actions} list={calendar} />;
}

const styles = StyleSheet.create({
  calendar: { height: 400, flexShrink: 1 },
});
