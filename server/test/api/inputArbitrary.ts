import fc from 'fast-check';
import { z } from 'zod';
import { CURSORS, EDGE_VALUE_GROUPS } from './edgeValues.ts';
import type { Input, Operation } from './operations.ts';

interface Field {
  path: string[];
  schema: z.core.$ZodType;
}

/** The field at `path` and every field within it, optional ones too. */
function listNestedFields(schema: z.core.$ZodType, path: string[]): Field[] {
  if (schema instanceof z.ZodOptional) return listNestedFields(schema.unwrap(), path);
  if (schema instanceof z.ZodUnion) return schema.options.flatMap((option) => listNestedFields(option, path));
  const shape: z.ZodRawShape = schema instanceof z.ZodObject ? schema.shape : {};
  const children = Object.entries(shape).flatMap(([name, child]) => listNestedFields(child, [...path, name]));
  return [{ path, schema }, ...children];
}

/** `params` and `query` are parts of the URL, so only `body` can be replaced as a whole. */
export function listFields({ inputSchemas }: Operation): Field[] {
  return Object.entries<z.ZodType | undefined>(inputSchemas)
    .flatMap(([part, schema]) => (schema ? listNestedFields(schema, [part]) : []))
    .filter(({ path }) => path.length > 1 || path[0] === 'body');
}

function replaceValue(target: unknown, [name, ...path]: string[], value: unknown): unknown {
  if (name === undefined) return value;
  const fields = { ...(target as Record<string, unknown>) };
  return { ...fields, [name]: replaceValue(fields[name], path, value) };
}

/** Mostly values that the field's schema accepts, since only those reach a service. */
function buildValueArbitrary({ path, schema }: Field, ids: string[]): fc.Arbitrary<unknown> {
  const specificValues = path.at(-1) === 'cursor' ? CURSORS : schema instanceof z.ZodEnum ? schema.options : [];
  const groups: unknown[][] = [...EDGE_VALUE_GROUPS, ids.flatMap((id) => [id, [id], [id, id]]), specificValues];
  const acceptedGroups = groups.map((values) => values.filter((value) => z.safeParse(schema, value).success));
  const selectFromGroups = (valueGroups: unknown[][], weight: number) =>
    valueGroups
      .filter((values) => values.length > 0)
      .map((values) => ({ weight, arbitrary: fc.constantFrom(...values) }));
  return fc.oneof(fc.jsonValue(), ...selectFromGroups(groups, 1), ...selectFromGroups(acceptedGroups, 8));
}

/** `validInput` with one or two fields replaced by edge values or by `ids` of existing rows. */
export function buildInputArbitrary(operation: Operation, validInput: Input, ids: string[]): fc.Arbitrary<Input> {
  const changes = listFields(operation).map((field) =>
    buildValueArbitrary(field, ids).map((value) => ({ path: field.path, value })),
  );
  return fc
    .array(fc.oneof(...changes), { minLength: 1, maxLength: 2 })
    .map((list) => list.reduce((input, { path, value }) => replaceValue(input, path, value) as Input, validInput));
}
