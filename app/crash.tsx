import type { ReactNode } from "react";
import { Button } from "@/components/basics/Button";
import { TroublePage } from "@/components/shell/TroublePage";
import { useActions } from "@/hooks/useStore";

export default function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { exportData } = useActions();
  return (
    <TroublePage
      icon="warning"
      title="Something went wrong"
      message="A screen couldn’t be drawn. Your records are unharmed."
    >
      <Button label="Try again" onPress={onRetry} />
      <Button look="outlined" label="Export data" onPress={exportData} />
    </TroublePage>
  );
}
