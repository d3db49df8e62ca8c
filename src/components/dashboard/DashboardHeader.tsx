import type { ReactNode } from "react";
import { useDateFormat, useRecords } from "@/hooks/useStore";
import { describeProgress, overallProgress } from "@/lib/views/progress";
import { AppText } from "../basics/AppText";
import { Header } from "../basics/Header";
import { HeaderProgress } from "../basics/HeaderProgress";

export function DashboardHeader({
  hasProjects,
  actions,
}: {
  hasProjects: boolean;
  actions: ReactNode;
}): ReactNode {
  const format = useDateFormat();
  const progress = useRecords(overallProgress);
  return (
    <Header title="Dashboard" subtitle={format.styled(format.today, "heading")} actions={actions}>
      {hasProjects && (
        <HeaderProgress label="Overall progress" percent={progress.percent}>
          <AppText variant="small" tone="onFill">
            {describeProgress(progress)} done
          </AppText>
        </HeaderProgress>
      )}
    </Header>
  );
}
