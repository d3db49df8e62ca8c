import Joi from "joi";
import { fitsIn, mergeTags, quote } from "../text";
import { type Field, HEX_COLOR, LIMITS } from "./fields";

/** Forms and import each word these in their own way. */
export type ProblemCode = "text.long" | "tags.long" | "tags.many" | "time.range" | "number.range";

export const tidyTags: Joi.CustomValidator<string[]> = (given, helpers) => {
  const tags = mergeTags(given);
  const long = tags.find((tag) => !fitsIn(tag, LIMITS.tagLength));
  if (long) return helpers.error("tags.long", { tag: quote(long), max: LIMITS.tagLength });
  return tags.length > LIMITS.tags ? helpers.error("tags.many", { max: LIMITS.tags }) : tags;
};

function valueSchema(field: Field): Joi.Schema {
  switch (field.kind) {
    case "id":
      return Joi.string();
    case "time":
    case "number":
      return Joi.number()
        .strict()
        .unsafe()
        .custom((value: number, helpers) =>
          value >= field.min && value <= field.max
            ? value
            : helpers.error(`${field.kind}.range`, { min: field.min, max: field.max }),
        );
    case "text":
      return Joi.string()
        .trim()
        .custom((value: string, helpers) =>
          fitsIn(value, field.max) ? value : helpers.error("text.long", { max: field.max }),
        );
    case "choice":
      return Joi.string()
        .trim()
        .lowercase()
        .valid(...field.options);
    case "flag":
      return Joi.boolean().strict();
    case "color":
      return Joi.string().trim().pattern(HEX_COLOR);
    case "tags":
      return Joi.array().items(Joi.string().allow("")).custom(tidyTags);
  }
}

export function fieldSchema(field: Field): Joi.Schema {
  const schema = valueSchema(field);
  if (field.fallback === undefined) return schema.required();
  return schema.empty(Joi.valid(null, "")).default(() => field.fallback as Joi.BasicType);
}

export function fieldSchemas<Key extends string>(fields: Record<Key, Field>): Record<Key, Joi.Schema> {
  const entries = Object.entries<Field>(fields).map(([key, field]) => [key, fieldSchema(field)]);
  return Object.fromEntries(entries) as Record<Key, Joi.Schema>;
}
