import type { ReactNode } from "react";
import { AppText } from "@/components/basics/AppText";
import { Card } from "@/components/basics/Card";
import { EmptyState } from "@/components/basics/EmptyState";
import { Header } from "@/components/basics/Header";
import { BackButton } from "@/components/basics/HeaderButton";
import { Page } from "@/components/basics/Page";
import { Section } from "@/components/basics/Section";
import { LinkRow } from "@/components/settings/LinkRow";
import { useActions, useAppState, useDateFormat } from "@/hooks/useStore";
import { describeCounts } from "@/lib/labels";
import { joinDetails } from "@/lib/text";

export default function SnapshotsScreen(): ReactNode {
  const { previewSnapshot, shareDamagedCopy } = useActions();
  const { snapshots, damagedCopies } = useAppState((state) => state.backups);
  const format = useDateFormat();

  return (
    <Page>
      <Header title="Snapshots" subtitle="Tap one to see what it would change" leading={<BackButton />} />
      {snapshots.length > 0 ? (
        <Card>
          {snapshots.map(({ name, kind, madeAt, counts }) => (
            <LinkRow
              key={name}
              icon={kind === "import" ? "download" : "calendar"}
              title={joinDetails(format.moment(madeAt), kind === "import" && "Before an import")}
              details={describeCounts(counts)}
              onPress={() => previewSnapshot(name)}
            />
          ))}
        </Card>
      ) : (
        <EmptyState
          icon="refresh"
          title="No snapshots yet"
          message="One is kept on each day that you use the app, and before each import."
        />
      )}
      <AppText variant="small" tone="secondary">
        Snapshots live on this device. To be safe from losing it, export your data too.
      </AppText>
      {damagedCopies.length > 0 && (
        <Section icon="bandage" title="Damaged copies">
          <Card>
            {damagedCopies.map(({ name, madeAt }) => (
              <LinkRow
                key={name}
                icon="share"
                title={format.moment(madeAt)}
                details="Share this copy"
                onPress={() => shareDamagedCopy(name)}
              />
            ))}
          </Card>
        </Section>
      )}
    </Page>
  );
}
