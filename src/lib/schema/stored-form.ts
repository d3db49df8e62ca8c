import { fitsIn, mergeTags } from "../text";
import { type Field, FIELDS, HEX_COLOR, LIMITS, type Shapes } from "./fields";

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function isTidyText(value: unknown, max: number): value is string {
  return typeof value === "string" && value !== "" && value.trim() === value && fitsIn(value, max);
}

function holds(field: Field, value: unknown): boolean {
  if (value === field.fallback) return value !== undefined;
  switch (field.kind) {
    case "id":
      return typeof value === "string" && value !== "";
    case "time":
    case "number":
      return typeof value === "number" && value >= field.min && value <= field.max;
    case "text":
      return isTidyText(value, field.max);
    case "choice":
      return typeof value === "string" && field.options.includes(value);
    case "flag":
      return typeof value === "boolean";
    case "color":
      return typeof value === "string" && HEX_COLOR.test(value);
    case "tags":
      return (
        Array.isArray(value) &&
        value.length <= LIMITS.tags &&
        value.every((tag) => isTidyText(tag, LIMITS.tagLength)) &&
        (value.length < 2 || mergeTags(value).length === value.length)
      );
  }
}

/**
 * Recognises a record that is exactly as the app would store it. joi would hand such a record back
 * unchanged, so it needn't run, which keeps it out of launch and out of the import of a clean file.
 */
export function storedFormTest<Name extends keyof Shapes>(
  name: Name,
): (value: unknown) => value is Shapes[Name] {
  const fields = Object.entries<Field>(FIELDS[name]).map(([key, field]) => ({ key, field }));
  return (value): value is Shapes[Name] =>
    isObject(value) &&
    Object.keys(value).length === fields.length &&
    fields.every(({ key, field }) => holds(field, value[key]));
}
