import type { ReactNode } from "react";
import { AppText } from "./AppText";
import { Card } from "./Card";

/** What stands in a section that has nothing in it yet. */
export function Hint({ children }: { children: string }): ReactNode {
  return (
    <Card padded>
      <AppText variant="small" tone="secondary">
        {children}
      </AppText>
    </Card>
  );
}
