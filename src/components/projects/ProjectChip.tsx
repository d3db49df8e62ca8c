import type { ReactNode } from "react";
import { useToggle } from "@/hooks/useToggle";
import type { Option } from "@/lib/labels";
import { Chip } from "../basics/Chip";
import { OptionPicker } from "../dialogs/OptionPicker";

interface Props<Id> {
  options: readonly Option<Id>[];
  value: Id;
  onChange: (projectId: Id) => void;
}

export function ProjectChip<Id extends string | null>({ options, value, onChange }: Props<Id>): ReactNode {
  const { isOpen, open, close } = useToggle();
  const label = options.find((option) => option.value === value)?.label ?? "Project";
  return (
    <>
      <Chip label={label} icon="chevron-down" selected={value !== null} onPress={open} />
      {isOpen && (
        <OptionPicker title="Project" options={options} value={value} onPick={onChange} onClose={close} />
      )}
    </>
  );
}
