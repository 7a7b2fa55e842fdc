import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale, useTexts, useToday } from '@/components/hooks/context';
import { AppText } from '@/components/ui/AppText';
import { isBackupSuggested } from '@/data/services/backups/rules';
import { useStore } from '@/data/storage/store';
import { formatInstant } from '@/lib/dates/format';

import { backupMessages } from './messages';

export function LastBackup(): ReactNode {
  const t = useTexts(backupMessages);
  const locale = useLocale();
  const today = useToday();
  const record = useStore((state) => state.backups);
  return (
    <View testID="last-backup">
      <AppText>
        {record.lastBackupAt ? t.lastBackup(formatInstant(record.lastBackupAt, today, locale)) : t.noBackup}
      </AppText>
      {isBackupSuggested(record, today) && (
        <AppText variant="label" tone="olive" testID="backup-suggestion">
          {t.suggestion}
        </AppText>
      )}
    </View>
  );
}
