import type { ReactNode } from "react";

import { EmptyState } from "@/components/basics/EmptyState";
import { Header } from "@/components/basics/Header";
import { HeaderButton } from "@/components/basics/HeaderButton";
import { Page } from "@/components/basics/Page";
import { RangeFields } from "@/components/forms/RangeFields";
import { Charts } from "@/components/stats/Charts";
import { LogTimeButton } from "@/components/time/LogTimeButton";
import { useGo } from "@/hooks/useGo";
import { useRangeChoice } from "@/hooks/useRangeChoice";
import { useDateFormat, useRecords } from "@/hooks/useStore";
import { isoDay } from "@/lib/dates/days";
import { lastDays } from "@/lib/dates/ranges";
import { hasAnyStats } from "@/lib/views/stats";

const PRESET_DAYS = [7, 30, 90];

export default function StatsScreen(): ReactNode {
  const go = useGo();
  const format = useDateFormat();
  const hasStats = useRecords(hasAnyStats);
  const choice = useRangeChoice(
    Object.fromEntries(PRESET_DAYS.map((days) => [`${days} days`, lastDays(days, format.today)])),
  );
  const { range } = choice;
  const openLog = (): void => go.to("TimeLog", { from: isoDay(range.from), to: isoDay(range.to) });

  return (
    <Page>
      <Header
        title="Stats"
        subtitle={format.range(range)}
        actions={<HeaderButton icon="time" label="Time log" onPress={openLog} />}
      />
      <RangeFields choice={choice} />
      {hasStats ? (
        <Charts range={range} />
      ) : (
        <EmptyState
          icon="stats-chart"
          title="Nothing to chart yet"
          message="Complete tasks or log time to see charts."
        >
          <LogTimeButton />
        </EmptyState>
      )}
    </Page>
  );
}
