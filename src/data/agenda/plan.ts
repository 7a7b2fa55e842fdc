import type { Href } from 'expo-router';

import type { Day } from '@/lib/dates/days';
import type { Instant, PlannedAt, Time } from '@/lib/dates/wallClock';
import type { Glyph } from '@/lib/glyphs';
import type { Localized } from '@/lib/i18n/messages';
import type { Series } from '@/lib/recurrence/series';

/** How an occurrence was settled. */
export interface Outcome {
  doneAt: Instant;
  skipped?: boolean;
  /** Earlier missed occurrences stay missed in the history, but are no longer overdue. */
  clearsEarlier?: boolean;
  /** Replaces the plan's detail for this occurrence, such as the amount that was paid. Never stored. */
  detail?: string;
}

/** By the occurrence's day in its series. */
export type Outcomes = ReadonlyMap<Day, Outcome>;

export interface Move {
  day: Day;
  to: PlannedAt;
}

export interface Pause {
  from: Day;
  /** The series resumes on this day. */
  until: Day;
}

/** How long before an occurrence to alert. Days count on the wall clock; minutes are elapsed time. */
export interface AlertLead {
  days?: number;
  minutes?: number;
}

export const ON_TIME: readonly AlertLead[] = [{}];

/** What all plans of one sort share, such as all bills or all doses. */
export interface PlanType {
  glyph: Glyph;
  /** Names the sort and no record, so it is safe on a locked phone: "Medication time". */
  label: Localized;
  /** The word for ticking one, when "Done" is not it: "Taken". */
  doneLabel?: Localized;
  /** Occurrences left open on earlier days share one overdue row, keep a row each, or lapse. */
  whenMissed: 'collapse' | 'each' | 'lapse';
  /** Lists coming occurrences on the dashboard, under this heading. */
  preview?: { days: number; heading: Localized };
  editor(plan: Plan, day: Day): Href;
}

/** A record as the agenda sees it. Plans are derived from records and never stored. */
export interface Plan extends Series {
  /** The record's id, with a suffix when one record makes several plans. */
  id: string;
  type: PlanType;
  sourceModule: string;
  sourceId: string;
  kind: 'reminder' | 'alarm';
  title: string;
  detail?: string;
  time?: Time;
  outcomes: Outcomes;
  alerts: readonly AlertLead[];
  /** Further alerts, this many minutes after an occurrence that is still open. */
  followUpMinutes?: readonly number[];
  moves?: readonly Move[];
  pauses?: readonly Pause[];
  /** A series' days before this one were never missed. */
  trackedFrom?: Day;
  /** Switched off: it keeps its history and has nothing open. */
  off?: boolean;
}

export interface Occurrence {
  plan: Plan;
  /** Its place in the series, which a move does not change. With the plan's id, it identifies it. */
  day: Day;
  dueDay: Day;
  time?: Time;
  outcome?: Outcome;
}

export const occurrenceKey = ({ plan, day }: Occurrence): string => `${plan.id}@${day}`;
