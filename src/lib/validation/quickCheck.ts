import { ArraySchema, ObjectSchema, Schema, type TestContext } from 'yup';

/** True if the value is valid. False if it is not, or if only yup itself can tell. */
type QuickCheck = (value: unknown, parent?: unknown) => boolean;

const UNSURE: QuickCheck = () => false;

function contentCheck(schema: Schema): QuickCheck | undefined {
  if (schema instanceof ObjectSchema) {
    const names = Object.keys(schema.fields);
    const checks = names.map((name) => quickCheckOf(schema.fields[name]));
    return (value) => {
      const fields = value as Record<string, unknown>;
      for (let i = 0; i < names.length; i++) {
        if (!(checks[i] as QuickCheck)(fields[names[i] as string], value)) return false;
      }
      return true;
    };
  }
  if (schema instanceof ArraySchema && schema.innerType) {
    const check = quickCheckOf(schema.innerType);
    return (value) => (value as unknown[]).every((item) => check(item, value));
  }
  return schema.type === 'tuple' ? UNSURE : undefined;
}

/**
 * Calls a schema's own tests directly. `validateSync` spends most of its time on paths, options and
 * callbacks that only an invalid value needs, which adds up over the records of a backup.
 */
export function quickCheckOf(schema: unknown): QuickCheck {
  // References, and lazy and conditional schemas, take their rules from the value.
  if (!(schema instanceof Schema) || schema.resolve({}) !== schema) return UNSURE;
  const { oneOf, notOneOf } = schema.describe();
  const tests = schema.tests.flatMap(({ OPTIONS }) => OPTIONS ?? []);
  const content = contentCheck(schema);
  // A test that compares with a reference, or words an error, does not return true with these.
  const context = { resolve: (limit: unknown) => limit, createError: () => ({}) } as TestContext;

  return (value, parent) => {
    if (!schema.isType(value)) return false;
    const isAbsent = value === undefined || value === null;
    if (notOneOf.length > 0 && notOneOf.some((other) => other === value || typeof other === 'object'))
      return false;
    if (oneOf.length > 0 && !isAbsent && !oneOf.includes(value)) return false;
    context.parent = parent;
    for (let i = 0; i < tests.length; i++) {
      const { test, skipAbsent } = tests[i] as (typeof tests)[number];
      if (!(skipAbsent && isAbsent) && test.call(context, value, context) !== true) return false;
    }
    return isAbsent || !content || content(value);
  };
}
