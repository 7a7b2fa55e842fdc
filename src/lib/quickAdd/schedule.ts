import { addDays, type Day, laterDay, monthNumberOf } from '@/lib/dates/days';
import {
  localDay,
  localPlannedAt,
  MINUTE_MS,
  type PlannedAt,
  plannedDay,
  plannedTime,
  type Time,
  toPlannedAt,
} from '@/lib/dates/wallClock';
import type { RepeatRule } from '@/lib/recurrence/rule';

import { dayOf, firstDayOfRule, startOfUnit } from './days';
import { isPlainWeekday, isWait, type Meaning, type PhraseKind } from './meaning';
import type { Phrase } from './phrases';
import { endOf, oneDayLater, type Repeat, repeatOf } from './repeat';
import { DAY_MINUTES, type Minutes, minutesOf, timeOf } from './time';

export interface Schedule {
  startAt: PlannedAt;
  repeat?: RepeatRule;
  endDate?: Day;
}

interface Said {
  date?: Meaning;
  repeat?: Meaning;
  end?: Meaning;
  /** All phrases together, since "tonight" and "every morning" say a time too. */
  all: Meaning;
}

/** Until this time, the night still belongs to the day before. */
const DAWN: Minutes = 5 * 60;

function gather(phrases: readonly Phrase[]): Said {
  const merged = (...kinds: PhraseKind[]): Meaning | undefined => {
    const meanings = phrases.filter(({ kind }) => kinds.includes(kind)).map(({ meaning }) => meaning);
    return meanings.length > 0 ? Object.assign({}, ...meanings) : undefined;
  };
  const hint = phrases.find(({ meaning }) => meaning.hint)?.meaning.hint;
  const all = { ...merged('kind', 'repeat', 'date', 'time') };
  const date = merged('date');
  return {
    date,
    repeat: merged('repeat'),
    end: merged('end') ?? (date?.last && { month: date.month, ...date.last }),
    all: { ...all, hint: hint ?? (all.alarm && all.hour !== 12 ? 'morning' : undefined) },
  };
}

function dayNamed({ date, repeat }: Said): 'today' | 'none' | 'other' {
  if (repeat) return 'other';
  if (!date) return 'none';
  return date.unit === 'day' && date.count === 0 ? 'today' : 'other';
}

function singleDay({ date }: Said, today: Day, isOver: boolean, isTimed: boolean): Day {
  const tomorrow = addDays(today, 1);
  if (!date) return isOver ? tomorrow : today;
  // On a Wednesday, a plain "Wednesday" is next week's, unless its time is still to come.
  const skipsToday = isPlainWeekday(date) ? isOver || !isTimed : isOver && !date.month;
  return dayOf(date, today, skipsToday ? tomorrow : today);
}

/** The earliest day on which a series may begin. */
function earliestStart(date: Meaning | undefined, isMonthly: boolean, today: Day): Day {
  // In "every month on the 31st", the date names no first day: February has none, and still counts.
  if (!date || (isMonthly && date.date !== undefined && !date.month && !date.unit)) return today;
  // "From January", said in January.
  if (date.month === monthNumberOf(today) && !(date.date ?? date.monthEnd ?? date.year)) return today;
  // A year of birth is not when the birthdays begin.
  const day = dayOf(date, today);
  return day < today ? dayOf({ ...date, year: undefined }, today) : day;
}

function firstOfSeries({ date, repeat = {} }: Said, today: Day, isOver: boolean): Repeat {
  const placesItself = (repeat.date ?? repeat.monthEnd ?? repeat.weekdays) !== undefined;
  const isMonthly = repeat.unit === 'month' && !placesItself;
  const said = isMonthly ? { ...date, count: 1, ...repeat } : repeat;
  const earliest = earliestStart(date, isMonthly, today);
  // "Every Monday starting next week" has the whole of that week to begin in.
  const period = placesItself && date?.starts && !(date.weekdays ?? date.date ?? date.monthEnd) && date.unit;
  const series = repeatOf(said, period ? laterDay(today, startOfUnit(earliest, period)) : earliest);
  if (!isOver || series.start !== today) return series;

  // Today's time has passed. "Every 3 days" can begin tomorrow, but "every month" keeps its date.
  const tomorrow = addDays(today, 1);
  const isFree = placesItself || (repeat.unit === 'day' && !date);
  return repeatOf(said, isFree ? tomorrow : firstDayOfRule({ ...series.repeat, every: 1 }, tomorrow, today));
}

/** When the phrases say it is due. A time with no day is the next such time. */
export function scheduleOf(phrases: readonly Phrase[], now: Date): Schedule {
  const said = gather(phrases);
  const { hours = 0, minutes: wait = 0 } = said.all;
  const today = localDay(now);
  const withSeries = (series: Repeat, time?: Time): Schedule => ({
    startAt: toPlannedAt(series.start, time),
    repeat: series.repeat,
    ...(said.end && { endDate: endOf(said.end, series, today) }),
  });

  if (isWait(said.all)) {
    const startAt = localPlannedAt(new Date(now.getTime() + (hours * 60 + wait) * MINUTE_MS));
    return said.repeat
      ? withSeries(repeatOf(said.repeat, plannedDay(startAt)), plannedTime(startAt))
      : { startAt };
  }

  const passed = now.getHours() * 60 + now.getMinutes();
  const minutes = minutesOf(said.all, passed, dayNamed(said));
  const time = minutes === undefined ? undefined : timeOf(minutes);
  const isNextDay = minutes !== undefined && minutes >= DAY_MINUTES;

  if (said.repeat) {
    const isWeekly = said.repeat.weekdays !== undefined || said.repeat.unit === 'week';
    const isOver = minutes !== undefined && (isWeekly ? minutes : minutes % DAY_MINUTES) <= passed;
    const series = firstOfSeries(said, today, isOver);
    return withSeries(isNextDay ? oneDayLater(series) : series, time);
  }
  const day = singleDay(said, today, minutes !== undefined && minutes <= passed, time !== undefined);
  const isThisNight = isNextDay && day === today && passed < Math.min(DAWN, minutes - DAY_MINUTES);
  return { startAt: toPlannedAt(isNextDay && !isThisNight ? addDays(day, 1) : day, time) };
}
