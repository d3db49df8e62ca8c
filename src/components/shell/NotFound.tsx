import type { ReactNode } from "react";
import { useGo } from "@/hooks/useGo";
import { Button } from "../basics/Button";
import { EmptyState } from "../basics/EmptyState";
import { Header } from "../basics/Header";
import { BackButton } from "../basics/HeaderButton";
import { Page } from "../basics/Page";

export function NotFound({ what }: { what: string }): ReactNode {
  const go = useGo();
  return (
    <Page>
      <Header title="Not found" leading={<BackButton />} />
      <EmptyState
        icon="compass"
        title={`This ${what} isn’t here`}
        message="It may have been deleted, or the link may be wrong."
      >
        <Button label="Go back" onPress={go.back} />
      </EmptyState>
    </Page>
  );
}
