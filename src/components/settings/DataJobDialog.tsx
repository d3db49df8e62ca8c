import type { ReactNode } from "react";
import { View } from "react-native";
import { usePalette } from "@/hooks/useLook";
import { useActions, useDateFormat } from "@/hooks/useStore";
import { formatDuration } from "@/lib/dates/durations";
import { describeEffect } from "@/lib/file/import-preview";
import { describeCounts } from "@/lib/labels";
import { LONG_ENTRY_HOURS } from "@/lib/rules/time-entries";
import { quote } from "@/lib/text";
import type { DataJob } from "@/store/state";
import { AppText } from "../basics/AppText";
import { ProgressBar } from "../basics/ProgressBar";
import { Dialog } from "../dialogs/Dialog";

function Paragraph({ title, children }: { title: string; children: string }): ReactNode {
  return (
    <View accessible>
      <AppText variant="label">{title}</AppText>
      <AppText variant="small" tone="secondary">
        {children}
      </AppText>
    </View>
  );
}

export function DataJobDialog({ job }: { job: DataJob }): ReactNode {
  const { applyImport, cancelImport } = useActions();
  const format = useDateFormat();
  const { chartBar } = usePalette();
  if (job.step === "working") {
    return (
      <Dialog title={job.title}>
        <ProgressBar label={job.title} percent={Math.round(job.fraction * 100)} color={chartBar} />
      </Dialog>
    );
  }

  const { counts, merge, replace, longTimer } = job.preview;
  return (
    <Dialog
      title={job.title}
      onDismiss={cancelImport}
      actions={[
        { label: "Replace", tone: "danger", onPress: () => applyImport("replace") },
        { label: "Merge", onPress: () => applyImport("merge") },
      ]}
    >
      <Paragraph title={`From ${format.moment(job.file.exportedAt)}`}>
        {describeCounts(counts) || "No records"}
      </Paragraph>
      <Paragraph title="If you merge">{`${describeEffect(merge)} Your settings stay.`}</Paragraph>
      {longTimer && (
        <AppText variant="small" tone="medium">
          The file’s timer on {quote(longTimer.title)} would be stopped at {formatDuration(longTimer.minutes)}
          , which is over {LONG_ENTRY_HOURS} hours.
        </AppText>
      )}
      <Paragraph title="If you replace">{`${describeEffect(replace)} The file’s settings apply.`}</Paragraph>
    </Dialog>
  );
}
