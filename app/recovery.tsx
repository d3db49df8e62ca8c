import type { ReactNode } from "react";
import { AppText } from "@/components/basics/AppText";
import { Button } from "@/components/basics/Button";
import { TroublePage } from "@/components/shell/TroublePage";
import { useActions, useAppState, useDateFormat } from "@/hooks/useStore";
import { describeCounts } from "@/lib/labels";
import type { AppState } from "@/store/state";

const LOCKED_OUT = {
  unreadable: {
    icon: "lock-closed",
    title: "Your data can’t be read",
    message:
      "The device wouldn’t open Duskwork’s file. It has not been changed. Retry, or restart the device first.",
  },
  newer: {
    icon: "arrow-up-circle",
    title: "Update Duskwork",
    message:
      "Your data was saved by a newer version of the app. It has not been changed, and will open after an update.",
  },
} as const;

function Damaged(): ReactNode {
  const { recoverFromSnapshot, shareDamagedCopy, startEmpty } = useActions();
  const {
    snapshots: [snapshot],
    damagedCopies: [copy],
  } = useAppState((state) => state.backups);
  const format = useDateFormat();
  return (
    <TroublePage
      icon="bandage"
      title="Your data file is damaged"
      message="Duskwork couldn’t make sense of it, so it has kept a copy and started empty."
    >
      {snapshot && (
        <>
          <AppText variant="small" centered>
            The newest snapshot is from {format.moment(snapshot.madeAt)}, and holds{" "}
            {describeCounts(snapshot.counts)}.
          </AppText>
          <Button label="Restore the snapshot" onPress={() => recoverFromSnapshot(snapshot.name)} />
        </>
      )}
      {copy && (
        <Button look="outlined" label="Share the damaged copy" onPress={() => shareDamagedCopy(copy.name)} />
      )}
      <Button look={snapshot ? "outlined" : "filled"} label="Continue empty" onPress={startEmpty} />
    </TroublePage>
  );
}

export default function RecoveryScreen({
  trouble,
}: {
  trouble: Exclude<AppState["launch"], "ready">;
}): ReactNode {
  const { open } = useActions();
  if (trouble === "opening")
    return <TroublePage icon="hourglass" title="Opening your data" message="This takes a moment." />;
  if (trouble === "damaged") return <Damaged />;
  return (
    <TroublePage {...LOCKED_OUT[trouble]}>
      <Button label="Retry" onPress={open} />
    </TroublePage>
  );
}
