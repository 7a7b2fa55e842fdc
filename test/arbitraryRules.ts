import fc from 'fast-check';

import { addDays, WEEKDAYS } from '@/lib/dates/days';
import type { RepeatRule } from '@/lib/recurrence/rule';

const optional = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { nil: undefined, freq: 2 });
const every = optional(fc.integer({ min: 1, max: 4 }));
const monthDay = optional(fc.integer({ min: 27, max: 31 }));

export const dayWithin = (first: string, days: number) =>
  fc.nat(days).map((offset) => addDays(first, offset));

export const anyRule: fc.Arbitrary<RepeatRule> = fc.oneof(
  fc.constant({ freq: 'daily' }),
  fc.record({ freq: fc.constant('interval'), intervalDays: fc.integer({ min: 1, max: 45 }) }),
  fc.record({ freq: fc.constant('weekly'), every, weekdays: optional(fc.shuffledSubarray([...WEEKDAYS])) }),
  fc.record({ freq: fc.constantFrom('monthly', 'yearly'), every, monthDay }),
  fc.record({
    freq: fc.constant('monthly'),
    every,
    monthWeek: fc.constantFrom(-1, 1, 2, 3, 4),
    weekdays: optional(fc.tuple(fc.constantFrom(...WEEKDAYS))),
  }),
);
