import type { ComponentProps, ReactNode } from "react";
import { EmptyState } from "../basics/EmptyState";
import { Header } from "../basics/Header";
import { Page } from "../basics/Page";
import { Backdrop } from "./Backdrop";
import { StoreDialogs } from "./StoreDialogs";

/** A whole screen that needs no navigator, for when the app can't show its own. */
export function TroublePage(card: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <Backdrop>
      <Page>
        <Header title="Duskwork" />
        <EmptyState {...card} />
      </Page>
      <StoreDialogs />
    </Backdrop>
  );
}
