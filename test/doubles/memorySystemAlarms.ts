import { addDays, weekdayOf } from '@/lib/dates/days';
import { localDay, momentOf, plannedDay, plannedTime } from '@/lib/dates/wallClock';
import type {
  AlarmEvent,
  AlarmPermissions,
  AlarmPlan,
  SystemAlarm,
} from '@/lib/platform/notifier/systemAlarms';

interface SystemRing {
  alarmId: string;
  title: string;
  occurrence: string;
  at: number;
}

function ringsOf({ id, title, times, weekly, snoozes }: SystemAlarm, from: number, to: number): SystemRing[] {
  const planned = [...times];
  for (let day = localDay(new Date(from)); weekly && day <= localDay(new Date(to)); day = addDays(day, 1)) {
    const rings =
      day >= weekly.from && weekly.weekdays.includes(weekdayOf(day)) && !weekly.except.includes(day);
    if (rings) planned.push(`${day}T${weekly.time}`);
  }
  return planned
    .map((occurrence) => ({
      occurrence,
      until: momentOf(plannedDay(occurrence), plannedTime(occurrence)).getTime(),
    }))
    .concat(snoozes)
    .filter(({ until }) => until > from && until <= to)
    .map(({ occurrence, until }) => ({ alarmId: id, title, occurrence, at: until }));
}

/** The native alarm module, as its interface describes it. */
export function createMemorySystemAlarms(permissions: AlarmPermissions = { exactAlarms: 'granted' }) {
  const listeners = new Set<() => void>();
  let eventCount = 0;

  const system = {
    permissions,
    plan: undefined as AlarmPlan | undefined,
    held: [] as SystemAlarm[],
    events: [] as AlarmEvent[],
    silenced: [] as string[],
    requested: [] as string[],
    limit: Infinity,
    isBroken: false,

    ringsBetween: (from: number, to: number) =>
      system.held.flatMap((alarm) => ringsOf(alarm, from, to)).sort((a, b) => a.at - b.at),

    answer({ alarmId, occurrence }: SystemRing, type: AlarmEvent['type']) {
      const at = Date.now();
      const until = at + system.plan.snoozeMinutes * 60_000;
      system.events.push({ id: `event-${++eventCount}`, alarmId, occurrence, at, type, until });
      listeners.forEach((listener) => listener());
    },

    async replace(plan: AlarmPlan) {
      if (system.isBroken) throw new Error('The alarm service is not available');
      const { alarmKit, exactAlarms } = system.permissions;
      system.plan = plan;
      system.held = (alarmKit ?? exactAlarms) === 'granted' ? plan.alarms.slice(0, system.limit) : [];
      return system.held.map(({ id }) => id);
    },
    readEvents: async () => [...system.events],
    acknowledge: async (ids: string[]) =>
      void (system.events = system.events.filter(({ id }) => !ids.includes(id))),
    stopRinging: async (id: string) => void system.silenced.push(id),
    getPermissions: async () => ({ ...system.permissions }),
    requestPermission: async (name: string) => void system.requested.push(name),
    addListener(_name: string, listener: () => void) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
  };
  return system;
}
