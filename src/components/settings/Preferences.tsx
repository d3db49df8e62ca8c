import type { ReactNode } from "react";
import { useActions, useRecords } from "@/hooks/useStore";
import { optionsFor } from "@/lib/labels";
import { PRIORITIES, THEMES, WEEK_STARTS } from "@/lib/records";
import { Card } from "../basics/Card";
import { type ChoiceProps, Segments } from "../basics/Segments";
import { Field } from "../forms/Field";

function Preference<Value>(choice: ChoiceProps<Value>): ReactNode {
  return (
    <Field label={choice.label}>
      <Segments {...choice} />
    </Field>
  );
}

export function Preferences(): ReactNode {
  const settings = useRecords((workspace) => workspace.settings);
  const { updateSettings } = useActions();
  return (
    <Card padded>
      <Preference
        label="Theme"
        options={optionsFor(THEMES)}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
      <Preference
        label="Week starts on"
        options={optionsFor(WEEK_STARTS)}
        value={settings.weekStart}
        onChange={(weekStart) => updateSettings({ weekStart })}
      />
      <Preference
        label="Default priority"
        options={optionsFor(PRIORITIES)}
        value={settings.defaultPriority}
        onChange={(defaultPriority) => updateSettings({ defaultPriority })}
      />
    </Card>
  );
}
