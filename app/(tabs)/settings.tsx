import Constants from "expo-constants";
import type { ReactNode } from "react";
import { AppText } from "@/components/basics/AppText";
import { Card } from "@/components/basics/Card";
import { Header } from "@/components/basics/Header";
import { Page } from "@/components/basics/Page";
import { Section } from "@/components/basics/Section";
import { EraseDialog } from "@/components/settings/EraseDialog";
import { LinkRow } from "@/components/settings/LinkRow";
import { Preferences } from "@/components/settings/Preferences";
import { useGo } from "@/hooks/useGo";
import { useActions, useAppState, useDateFormat } from "@/hooks/useStore";
import { useToggle } from "@/hooks/useToggle";
import { formatDistance } from "@/lib/dates/date-format";
import { dayOf } from "@/lib/dates/days";

export default function SettingsScreen(): ReactNode {
  const go = useGo();
  const erasing = useToggle();
  const { exportData, pickImport } = useActions();
  const { today } = useDateFormat();
  const { snapshots, lastExportedAt } = useAppState((state) => state.backups);
  const exported =
    lastExportedAt === null
      ? "Never exported"
      : `Last exported ${formatDistance(dayOf(lastExportedAt), today).toLowerCase()}`;

  return (
    <Page>
      <Header title="Settings" subtitle="No account. No tracking." />
      <Preferences />
      <Section icon="shield-checkmark" title="Your data">
        <Card>
          <LinkRow icon="share" title="Export data" details={exported} onPress={exportData} />
          <LinkRow
            icon="download"
            title="Import data"
            details="Merge or replace from a JSON file"
            onPress={pickImport}
          />
          <LinkRow
            icon="refresh"
            title="Restore a snapshot"
            details={`${snapshots.length} kept on this device`}
            onPress={() => go.to("Snapshots")}
          />
        </Card>
      </Section>
      <Card>
        <LinkRow
          icon="trash"
          iconTone="danger"
          title="Erase all data"
          details="Asks you to type DELETE"
          onPress={erasing.open}
        />
      </Card>
      <AppText variant="caption" tone="secondary" centered>
        Duskwork {Constants.expoConfig?.version}
      </AppText>
      {erasing.isOpen && <EraseDialog onClose={erasing.close} />}
    </Page>
  );
}
