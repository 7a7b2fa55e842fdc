import { type Schema, ValidationError } from 'yup';

import type { Problem } from './problems';

/** The first problem of each field, by its name. Empty when the value is valid. */
export function problemsOf(schema: Schema, value: unknown): Record<string, Problem | string> {
  try {
    schema.validateSync(value, { strict: true, abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const found = error.inner.map(({ path = '', message }) => [path.replace(/[.[].*/, ''), message]);
    return Object.fromEntries(found.reverse());
  }
}
