import Joi from "joi";
import { memoize } from "../collections";
import { FIRST_YEAR, LAST_YEAR } from "../dates/days";
import { fieldSchemas, type ProblemCode } from "../schema/field-schema";
import { type Field, FIELDS, type Shapes } from "../schema/fields";
import { FileProblem } from "./file-problem";

const MESSAGES: Record<ProblemCode, string> & Joi.LanguageMessages = {
  "text.long": "{#label} is longer than {#max} characters",
  "tags.long": "the tag {#tag} is longer than {#max} characters",
  "tags.many": "there are more than {#max} tags",
  "time.range": `{#label} is outside the years ${FIRST_YEAR} to ${LAST_YEAR}`,
  "number.range": "{#label} must be from {#min} to {#max}",
  "any.required": "{#label} is missing",
  "array.base": "{#label} must be a list",
  "boolean.base": "{#label} must be true or false",
  "object.base": "a record with named fields was expected",
  "string.base": "{#label} must be text",
  "string.empty": "{#label} is blank",
  "string.pattern.base": "{#label} must be a hex colour",
};

const schemaFor = memoize((fields: Record<string, Field>) =>
  Joi.object(fieldSchemas(fields)).prefs({
    messages: MESSAGES,
    errors: { wrap: { label: "“”", array: false } },
  }),
);

/** Brings a record from a file into its stored form, or says what is wrong with it. */
export function tidyRecord<Name extends keyof Shapes>(
  name: Name,
  record: unknown,
  describe: () => string,
): Shapes[Name] {
  const fields: Record<string, Field> = FIELDS[name];
  const { value, error } = schemaFor(fields).validate(record, { allowUnknown: true });
  if (error) throw new FileProblem(`In ${describe()}, ${error.message}.`);
  return Object.fromEntries(Object.keys(fields).map((key) => [key, value[key]])) as unknown as Shapes[Name];
}
