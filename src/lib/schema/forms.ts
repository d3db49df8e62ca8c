import Joi from "joi";
import { listLines } from "../capture/pasted-lines";
import { FIRST_YEAR, LAST_YEAR } from "../dates/days";
import type { ProjectDraft } from "../rules/projects";
import type { TaskDraft, TaskInput } from "../rules/tasks";
import { type EntryDraft, judgeSpan } from "../rules/time-entries";
import { fieldSchema, type ProblemCode, tidyTags } from "./field-schema";
import { type Field, FIELDS, LIMITS } from "./fields";

const MESSAGES: Record<ProblemCode | "rule", string> = {
  "text.long": "Shorten this to {#max} characters or fewer.",
  "tags.long": "Shorten the tag {#tag} to {#max} characters or fewer.",
  "tags.many": "A task can have up to {#max} tags.",
  "time.range": `Choose a date from ${FIRST_YEAR} to ${LAST_YEAR}.`,
  "number.range": "Enter a number from {#min} to {#max}.",
  rule: "{#problem}",
};

/** Fields set by chips and pickers can't be wrong, so they pass through. */
function form(keys: Joi.SchemaMap): Joi.ObjectSchema {
  return Joi.object(keys).unknown().messages(MESSAGES);
}

function filled(field: Field, whenBlank: string): Joi.Schema {
  return fieldSchema(field).messages({ "string.empty": whenBlank });
}

/** Adds a rule that looks at the whole form and names what is wrong with this field. */
function withRule<Values>(schema: Joi.Schema, findProblem: (values: Values) => string | null): Joi.Schema {
  return schema.custom((value: unknown, helpers) => {
    const problem = findProblem((helpers.state.ancestors as [Values])[0]);
    return problem === null ? value : helpers.error("rule", { problem });
  });
}

export function projectForm(): Joi.ObjectSchema {
  return form({
    name: filled(FIELDS.projects.name, "Give the project a name."),
    description: fieldSchema(FIELDS.projects.description),
    startDate: fieldSchema(FIELDS.projects.startDate),
    dueDate: withRule<ProjectDraft>(fieldSchema(FIELDS.projects.dueDate), ({ startDate, dueDate }) =>
      startDate !== null && dueDate !== null && dueDate < startDate
        ? "The due date can’t be before the start date."
        : null,
    ),
  });
}

const taskTitle = (): Joi.Schema => filled(FIELDS.tasks.title, "Give the task a title.");

export function taskForm(findNestingProblem: (parentId: string | null) => string | null): Joi.ObjectSchema {
  const problem = `Enter whole minutes, such as 90, up to ${LIMITS.estimateMinutes}.`;
  return form({
    title: taskTitle(),
    notes: fieldSchema(FIELDS.tasks.notes),
    dueAt: fieldSchema(FIELDS.tasks.dueAt),
    tags: Joi.any().custom((typed: string, helpers) =>
      tidyTags(
        typed.split(/[,，、،]/).flatMap((tag) => tag.split(/(?:^|\s)#(?=\S)/)),
        helpers,
      ),
    ),
    estimateMinutes: Joi.string()
      .trim()
      .empty("")
      .default(null)
      .custom((typed: string, helpers) =>
        /^\d+$/.test(typed) && Number(typed) <= LIMITS.estimateMinutes
          ? Number(typed)
          : helpers.error("rule", { problem }),
      ),
    parentTaskId: withRule<TaskInput>(Joi.any(), ({ parentTaskId }) => findNestingProblem(parentTaskId)),
  });
}

export function ideaForm(): Joi.ObjectSchema {
  return form({
    title: filled(FIELDS.ideas.title, "Give the idea a title."),
    body: fieldSchema(FIELDS.ideas.body),
  });
}

/** Times that are already `stored` aren't judged again, so the note of any entry can be edited. */
export function entryForm(now: () => number, stored?: EntryDraft): Joi.ObjectSchema {
  const isUntouched = ({ startedAt, endedAt }: EntryDraft): boolean =>
    startedAt === stored?.startedAt && endedAt === stored.endedAt;
  return form({
    projectId: filled(FIELDS.timeEntries.projectId, "Choose a project."),
    note: fieldSchema(FIELDS.timeEntries.note),
    startedAt: withRule<EntryDraft>(fieldSchema(FIELDS.timeEntries.startedAt), (entry) =>
      !isUntouched(entry) && entry.startedAt > now() ? "The start can’t be in the future." : null,
    ),
    endedAt: withRule<EntryDraft>(fieldSchema(FIELDS.timeEntries.endedAt), (entry) => {
      if (entry.endedAt === null || isUntouched(entry)) return null;
      if (entry.endedAt <= entry.startedAt) return "The end must be after the start.";
      if (entry.endedAt > now()) return "The end can’t be in the future.";
      return judgeSpan(entry.startedAt, entry.endedAt) === "short"
        ? "An entry must last at least a minute."
        : null;
    }),
  });
}

export function clockForm(): Joi.ObjectSchema {
  const upTo = (max: number): Joi.Schema =>
    Joi.any().custom((typed: string, helpers) =>
      /^\d+$/.test(typed.trim()) && Number(typed) <= max
        ? typed
        : helpers.error("number.range", { min: 0, max }),
    );
  return form({ hour: upTo(23), minute: upTo(59) });
}

export function checklistItemForm(): Joi.ObjectSchema {
  return form({ text: filled(FIELDS.checklistItems.text, "Give the item some text.") });
}

/** A one-line field in which each pasted line must pass `lineSchema`. */
function linesForm(lineSchema: Joi.ObjectSchema, read: (line: string) => object): Joi.ObjectSchema {
  return form({
    text: withRule<{ text: string }>(Joi.any(), ({ text }) => {
      const lines = listLines(text);
      if (lines.length > LIMITS.pastedLines) return `Add up to ${LIMITS.pastedLines} lines at a time.`;
      for (const [position, line] of (lines.length > 0 ? lines : [""]).entries()) {
        const problem = lineSchema.validate(read(line)).error?.message;
        if (problem) return lines.length > 1 ? `Line ${position + 1}: ${problem}` : problem;
      }
      return null;
    }),
  });
}

export function taskLinesForm(read: (line: string) => Partial<TaskDraft>): Joi.ObjectSchema {
  return linesForm(form({ title: taskTitle(), tags: fieldSchema(FIELDS.tasks.tags) }), read);
}

export function checklistLinesForm(): Joi.ObjectSchema {
  return linesForm(checklistItemForm(), (text) => ({ text }));
}

export function ideaLineForm(): Joi.ObjectSchema {
  return form({ text: filled(FIELDS.ideas.title, "Give the idea a title.") });
}
