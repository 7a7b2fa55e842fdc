import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useModuleContext, useTexts } from '@/components/hooks/context';
import { usePlans } from '@/components/hooks/usePlans';
import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { Slab } from '@/components/ui/Card';
import { busyDays } from '@/data/agenda/calendar';
import { addMonths, type Day, firstDayOf, monthOf, weekFrom } from '@/lib/dates/days';
import { formatDay, formatWeekday } from '@/lib/dates/format';
import { monthGrid } from '@/lib/dates/monthGrid';
import { commonMessages } from '@/lib/i18n/common';
import { themedStyles } from '@/theme/theme';
import { space } from '@/theme/tokens';

import { DayButton } from './DayButton';
import { calendarMessages } from './messages';
import { SwipeArea } from './SwipeArea';

function WeekdayNames(): ReactNode {
  const styles = useStyles();
  const { locale } = useModuleContext();
  return (
    <View aria-hidden style={[styles.week, styles.names]} testID="calendar-weekdays">
      {weekFrom(locale.firstWeekday).map((weekday) => (
        <AppText
          key={weekday}
          variant="caption"
          tone="textThird"
          centered
          maxFontSizeMultiplier={1.4}
          style={styles.fill}
        >
          {formatWeekday(weekday, 'short', locale)}
        </AppText>
      ))}
    </View>
  );
}

export function MonthCard({ selected, onSelect }: { selected: Day; onSelect(day: Day): void }): ReactNode {
  const styles = useStyles();
  const t = useTexts(calendarMessages);
  const common = useTexts(commonMessages);
  const { today, locale } = useModuleContext();
  const month = monthOf(selected);
  const name = formatDay(firstDayOf(month), 'month', locale);
  const busy = busyDays(usePlans(), month);
  const turn = (months: number): void => {
    const next = addMonths(month, months);
    onSelect(next === monthOf(today) ? today : firstDayOf(next));
  };
  return (
    <Slab style={styles.card}>
      <View style={styles.heading}>
        <AppText
          variant="heading"
          role="heading"
          aria-level={2}
          aria-live="polite"
          style={styles.name}
          testID="calendar-month"
        >
          {name}
        </AppText>
        <View style={styles.week}>
          <Button kind="link" label={common.today} onPress={() => onSelect(today)} testID="calendar-today" />
          <IconButton
            icon={ChevronLeft}
            label={t.previousMonth}
            onPress={() => turn(-1)}
            testID="calendar-previous"
          />
          <IconButton
            icon={ChevronRight}
            label={t.nextMonth}
            onPress={() => turn(1)}
            testID="calendar-next"
          />
        </View>
      </View>
      <WeekdayNames />
      <SwipeArea onSwipe={turn}>
        <View role="radiogroup" aria-label={name} collapsable={false}>
          {/* Keyed by place, so that turning the month updates the cells and mounts none. */}
          {monthGrid(month, locale.firstWeekday).map((week, row) => (
            <View key={row} style={styles.week}>
              {week.map((day, place) =>
                day ? (
                  <DayButton
                    key={place}
                    day={day}
                    isToday={day === today}
                    isSelected={day === selected}
                    isBusy={busy.has(day)}
                    onSelect={onSelect}
                  />
                ) : (
                  <View key={place} style={styles.fill} />
                ),
              )}
            </View>
          ))}
        </View>
      </SwipeArea>
    </Slab>
  );
}

const useStyles = themedStyles(({ gutter }) => ({
  // Seven thumb-sized days need more than a narrow phone's column.
  card:
    gutter < space.lg
      ? { marginHorizontal: space.xs - gutter, paddingVertical: space.sm }
      : { padding: space.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: space.md },
  name: { flexGrow: 1 },
  names: { paddingVertical: space.sm },
  week: { flexDirection: 'row' },
  fill: { flex: 1 },
}));
