import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { calendarMessages } from '@/components/calendar/messages';
import { useModuleContext, useTexts } from '@/components/hooks/context';
import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { useLayout } from '@/components/ui/layout';
import { addMonths, firstDayOf, type Month, monthOf } from '@/lib/dates/days';
import { formatDay } from '@/lib/dates/format';

import { financeMessages } from '../messages';

export function MonthPicker({ month, onChange }: { month: Month; onChange(month: Month): void }): ReactNode {
  const t = useTexts(financeMessages);
  const { previousMonth, nextMonth } = useTexts(calendarMessages);
  const layout = useLayout();
  const { today, locale } = useModuleContext();
  return (
    <View style={layout.row}>
      <AppText variant="heading" aria-live="polite" style={layout.fill} testID="statistics-month">
        {formatDay(firstDayOf(month), 'month', locale)}
      </AppText>
      {month !== monthOf(today) && (
        <Button kind="link" label={t.thisMonth} onPress={() => onChange(monthOf(today))} />
      )}
      <IconButton
        icon={ChevronLeft}
        label={previousMonth}
        onPress={() => onChange(addMonths(month, -1))}
        testID="statistics-previous"
      />
      <IconButton
        icon={ChevronRight}
        label={nextMonth}
        onPress={() => onChange(addMonths(month, 1))}
        edge
        testID="statistics-next"
      />
    </View>
  );
}
