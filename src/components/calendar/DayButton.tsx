import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale, useTexts } from '@/components/hooks/context';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { dateOf, type Day } from '@/lib/dates/days';
import { formatDay } from '@/lib/dates/format';
import { themedStyles } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';

import { calendarMessages } from './messages';

export const addReminderOn = (day: Day): void =>
  router.push({ pathname: '/reminders/edit', params: { day } });

/** Just under a seventh, so that rounding cannot wrap a week's last day. */
export const DAY_WIDTH_PERCENT = 14.28;

interface Props {
  day: Day;
  isToday: boolean;
  isSelected: boolean;
  isBusy: boolean;
  onSelect(day: Day): void;
}

export const DayButton = memo(function DayButton({
  day,
  isToday,
  isSelected,
  isBusy,
  onSelect,
}: Props): ReactNode {
  const styles = useStyles();
  const t = useTexts(calendarMessages);
  const date = formatDay(day, 'full', useLocale());
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isBusy ? `${date}, ${t.hasItems}` : date}
      onPress={() => onSelect(day)}
      onLongPress={() => addReminderOn(day)}
      style={styles.cell}
      testID={`day-${day}`}
    >
      <View style={[styles.disc, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant="strong"
          tone={isSelected ? 'onAccent' : isToday ? 'blue' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {dateOf(day)}
        </AppText>
      </View>
      {isBusy && <View style={styles.dot} testID="day-dot" />}
    </Touchable>
  );
});

const DISC = 36;
const DOT = 5;

const useStyles = themedStyles(({ colors }) => ({
  cell: {
    width: `${DAY_WIDTH_PERCENT}%`,
    height: space.xxl,
    alignItems: 'center',
    justifyContent: 'flex-start',
  },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { borderWidth: 1.5, borderColor: colors.blue },
  selected: { backgroundColor: colors.blue },
  dot: { width: DOT, height: DOT, marginTop: 2, borderRadius: radius.pill, backgroundColor: colors.blue },
}));
