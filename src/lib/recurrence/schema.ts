import { array, object, type ObjectSchema } from 'yup';

import { choice, flag, wholeNumber } from '@/lib/validation/fields';
import { problem } from '@/lib/validation/problems';

import { FREQUENCIES, LAST_WEEK, type RepeatRule } from './rule';

export const repeatSchema: ObjectSchema<RepeatRule> = object({
  freq: choice(FREQUENCIES),
  weekdays: array(wholeNumber(1, 7)),
  intervalDays: wholeNumber(1, 3650).optional(),
  afterDone: flag().optional(),
  every: wholeNumber(1, 99).optional(),
  monthWeek: wholeNumber(LAST_WEEK, 4).notOneOf([0]).optional(),
  monthDay: wholeNumber(1, 31).optional(),
}).test('interval', problem('required'), (rule?: Partial<RepeatRule>) => {
  return rule?.freq !== 'interval' || rule.intervalDays !== undefined;
});

/** Without the default, yup would fill a missing rule with an empty one. */
export const optionalRepeatSchema = repeatSchema.default(undefined).optional();
