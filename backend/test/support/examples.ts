import { randomUUID } from 'node:crypto';

export interface JsonSchema {
  [keyword: string]: any;
}

/** Nullable fields and unions take their first real form. */
export const firstForm = (schema: JsonSchema): JsonSchema =>
  (schema.anyOf ?? schema.oneOf)?.find(({ type }: JsonSchema) => type !== 'null') ?? schema;

const TEXTS = ['Sample text', '1.00', '05:00', 'GB', 'GBP', 'a'.repeat(64), 'someone@example.com'];
const FORMATS: Record<string, () => string> = {
  date: () => new Date().toISOString().slice(0, 10),
  'date-time': () => new Date().toISOString(),
  uuid: randomUUID,
};

/** A value that fits a schema of the API's, taken from `known` where that has the field's name. */
export const exampleOf = (
  given: JsonSchema,
  known: Record<string, unknown>,
  wanted: (field: string) => boolean,
  name = '',
): unknown => {
  const schema = firstForm(given);
  if (name in known) return known[name];
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'boolean') return false;
  if (schema.type === 'integer' || schema.type === 'number')
    return Math.max(1, schema.minimum ?? 1);
  if (schema.type === 'array') return [exampleOf(schema.items, known, wanted)];
  if (schema.type === 'object') {
    return Object.fromEntries(
      Object.entries<JsonSchema>(schema.properties ?? {})
        .filter(([field]) => schema.required?.includes(field) || wanted(field))
        .map(([field, inner]) => [field, exampleOf(inner, known, wanted, field)]),
    );
  }
  const pattern = new RegExp(schema.pattern ?? '');
  return FORMATS[schema.format]?.() ?? TEXTS.find((text) => pattern.test(text)) ?? TEXTS[0];
};

/** The path of every value inside `value`, its own (empty) one first. */
export const pathsIn = (value: unknown): string[][] => [
  [],
  ...Object.entries(typeof value === 'object' && value !== null ? value : {}).flatMap(
    ([key, inner]) => pathsIn(inner).map((path) => [key, ...path]),
  ),
];

export const replaceAt = (
  value: any,
  [key, ...rest]: string[],
  make: (old: unknown) => unknown,
): unknown =>
  key === undefined
    ? make(value)
    : Object.assign(structuredClone(value), { [key]: replaceAt(value[key], rest, make) });
