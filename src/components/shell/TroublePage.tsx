import type { ComponentProps, ReactNode } from "react";
import { useAppState } from "@/hooks/useStore";
import { EmptyState } from "../basics/EmptyState";
import { Header } from "../basics/Header";
import { Page } from "../basics/Page";
import { DataJobDialog } from "../settings/DataJobDialog";
import { Backdrop } from "./Backdrop";
import { PromptDialog } from "./PromptDialog";

/** A whole screen that needs no navigator, for when the app can't show its own. */
export function TroublePage(card: ComponentProps<typeof EmptyState>): ReactNode {
  const { prompt, dataJob } = useAppState((state) => ({ prompt: state.prompts[0], dataJob: state.dataJob }));
  return (
    <Backdrop>
      <Page>
        <Header title="Duskwork" />
        <EmptyState {...card} />
      </Page>
      {dataJob && <DataJobDialog job={dataJob} />}
      {prompt && <PromptDialog prompt={prompt} />}
    </Backdrop>
  );
}
