import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';

import { useModuleContext, useTexts } from '@/components/hooks/context';
import { IconButton } from '@/components/ui/Button';
import { glyphs } from '@/components/ui/glyphs';
import { Row } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/Toggle';
import { switchAlarmOff, switchAlarmOn } from '@/data/modules/reminders/actions';
import type { OverviewRow } from '@/data/modules/reminders/overview';
import { reminderEditor } from '@/data/modules/reminders/plans';
import type { Reminder } from '@/data/modules/reminders/schema';
import { pausedUntil, upcoming } from '@/data/modules/reminders/timing';
import { askForAlertPermission } from '@/data/services/alerts/permission';
import { useClock } from '@/data/services/clock';
import { reportFailure } from '@/data/services/notices';
import { formatRelativeDay, formatTime, formatWhen } from '@/lib/dates/format';
import { commonMessages } from '@/lib/i18n/common';
import { caption } from '@/lib/i18n/messages';
import { describeRepeat } from '@/lib/recurrence/describe';

import { reminderMessages } from './messages';
import { openOccurrenceMenu } from './occurrenceMenu';

function switchAlarm(alarm: Reminder, isOn: boolean): void {
  if (!isOn) return switchAlarmOff(alarm, new Date());
  switchAlarmOn(alarm, new Date());
  askForAlertPermission().catch(reportFailure);
}

export function ReminderRow({ reminder, standing, item: listed }: OverviewRow): ReactNode {
  const t = useTexts(reminderMessages);
  const common = useTexts(commonMessages);
  const { today, locale } = useModuleContext();
  const now = useClock((clock) => clock.time);
  const { id, title, kind, repeat, endDate } = reminder;
  const nextRing = kind === 'alarm' ? upcoming(listed.plan, today, now) : undefined;
  const item = nextRing ?? listed;
  const isResting = standing === 'off' || standing === 'finished';
  const resumes = pausedUntil(reminder, today);
  return (
    <Row
      icon={glyphs[kind]}
      title={title}
      caption={caption(
        isResting && repeat
          ? item.time && formatTime(item.time, locale)
          : formatWhen(item.dueDay, item.time, today, locale),
        resumes && t.pausedUntil(formatRelativeDay(resumes, today, locale)),
        repeat && describeRepeat(repeat, item.plan.start, locale, endDate),
      )}
      captionTone={standing === 'overdue' ? 'olive' : undefined}
      faded={isResting}
      onPress={() => router.push(reminderEditor(id, isResting ? undefined : item.day))}
      trailing={
        <>
          {kind === 'alarm' && (
            <Toggle
              bare
              label={t.isOn(title)}
              value={nextRing !== undefined}
              onChange={(isOn) => switchAlarm(reminder, isOn)}
              testID="alarm-switch"
            />
          )}
          <IconButton
            icon={Ellipsis}
            label={`${common.more}: ${title}`}
            tone="textThird"
            edge
            onPress={() => openOccurrenceMenu(item).catch(reportFailure)}
            testID="reminder-more"
          />
        </>
      }
      testID="reminder-row"
    />
  );
}
