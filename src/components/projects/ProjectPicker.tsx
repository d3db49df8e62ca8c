import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useGo } from "@/hooks/useGo";
import { useWorkspace } from "@/hooks/useStore";
import { projectOptions } from "@/lib/views/options";
import { OptionPicker } from "../dialogs/OptionPicker";

interface Props {
  title: string;
  message?: string;
  exceptId?: string;
  onPick: (projectId: string) => void;
  onClose: () => void;
}

/** Asks where something should go. It steps aside while a new project is made, and then lists it. */
export function ProjectPicker({ exceptId, message, ...picker }: Props): ReactNode {
  const go = useGo();
  const options = projectOptions(useWorkspace()).filter(({ value }) => value !== exceptId);
  if (!useIsFocused()) return null;
  return (
    <OptionPicker
      {...picker}
      message={options.length > 0 ? message : "There is no project for it yet. Create one first."}
      options={options}
      actions={[{ label: "New project", onPress: () => go.to("ProjectEditor") }]}
    />
  );
}
