import { router } from 'expo-router';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Sunrise from 'lucide-react-native/icons/sunrise';

import { ask, type DialogOption } from '@/components/ui/dialogs';
import type { LucideIcon } from '@/components/ui/Icon';
import { skipOccurrence } from '@/data/agenda/actions';
import type { AgendaItem } from '@/data/agenda/missed';
import { openOn } from '@/data/agenda/occurrences';
import { findReminder, moveOccurrence, pauseSeries, switchAlarmOff } from '@/data/modules/reminders/actions';
import type { Reminder } from '@/data/modules/reminders/schema';
import { pausedUntil, quickMoves } from '@/data/modules/reminders/timing';
import { currentContext, currentTexts } from '@/data/services/context';
import { formatTime, formatWhen } from '@/lib/dates/format';
import { plannedTime } from '@/lib/dates/wallClock';
import { caption } from '@/lib/i18n/messages';

import { reminderMessages } from './messages';

type Option = DialogOption<() => void>;

const MOVE_ICONS = { today: CalendarCheck, hour: Clock, evening: Moon, tomorrow: Sunrise };

function option(name: string, label: string, icon: LucideIcon, run: () => void): Option {
  return { value: run, label, icon, testID: `menu-${name}` };
}

function occurrenceOptions(reminder: Reminder, item: AgendaItem): Option[] {
  const t = currentTexts(reminderMessages);
  const { locale } = currentContext();
  const { id, repeat, kind } = reminder;
  const skipLabel = item.missedCount ? t.skipMissed : kind === 'alarm' ? t.skipRing : t.skip;
  return [
    ...(repeat ? [option('skip', skipLabel, SkipForward, () => skipOccurrence(item, new Date()))] : []),
    ...quickMoves(item, new Date()).map(({ name, to }) => {
      const time = plannedTime(to);
      const label = caption(t.moves[name], time && formatTime(time, locale));
      return option(name, label, MOVE_ICONS[name], () => moveOccurrence(reminder, item.day, to, new Date()));
    }),
    option('move', t.moveElsewhere, CalendarClock, () =>
      router.push({ pathname: '/reminders/move-edit', params: { id, day: item.day } }),
    ),
  ];
}

function seriesOptions(reminder: Reminder): Option[] {
  const t = currentTexts(reminderMessages);
  const params = { id: reminder.id };
  return [
    pausedUntil(reminder, currentContext().today)
      ? option('resume', t.resume, Play, () => pauseSeries(reminder, undefined, new Date()))
      : option('pause', t.pause, Pause, () => router.push({ pathname: '/reminders/pause-edit', params })),
    option('history', t.history, History, () => router.push({ pathname: '/reminders/history', params })),
  ];
}

/** Skip, move, pause and the like, for one occurrence of a reminder. */
export async function openOccurrenceMenu(item: AgendaItem): Promise<void> {
  const reminder = findReminder(item.plan.sourceId);
  if (!reminder) return;
  const { today, locale } = currentContext();
  const isOpen = openOn(item.plan, item.day) !== undefined;
  const switchOff = (): void => switchAlarmOff(reminder, new Date());
  const run = await ask({
    title: reminder.title,
    message: isOpen ? formatWhen(item.dueDay, item.time, today, locale) : undefined,
    options: [
      ...(isOpen || !reminder.repeat ? occurrenceOptions(reminder, item) : []),
      ...(reminder.repeat ? seriesOptions(reminder) : []),
      ...(isOpen && reminder.kind === 'alarm'
        ? [option('off', currentTexts(reminderMessages).switchOff, AlarmClockOff, switchOff)]
        : []),
    ],
  });
  run?.();
}
