import type { ReactNode } from "react";
import { useToggle } from "@/hooks/useToggle";
import { Hint } from "../basics/Hint";
import type { IconName } from "../basics/Icon";
import { Section } from "../basics/Section";

interface Props {
  icon: IconName;
  title: string;
  noun: string;
  hint: string;
  /** Appears under the list when Add is tapped. */
  field: ReactNode;
  /** False while the list is empty. */
  children: ReactNode;
}

export function AddableSection({ icon, title, noun, hint, field, children }: Props): ReactNode {
  const { isOpen, open, close } = useToggle();
  const action = isOpen
    ? { label: "Close", name: `Close the ${noun} field`, onPress: close }
    : { label: "Add", name: `Add ${noun}`, onPress: open };
  return (
    <Section icon={icon} title={title} action={action}>
      {children || (!isOpen && <Hint>{hint}</Hint>)}
      {isOpen && field}
    </Section>
  );
}
