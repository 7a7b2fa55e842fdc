import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { useTexts } from '@/components/hooks/context';
import { Button } from '@/components/ui/Button';
import { SettingsCard } from '@/components/ui/SettingsCard';

import { LastBackup } from './LastBackup';
import { backupMessages } from './messages';

export function BackupSettings(): ReactNode {
  const t = useTexts(backupMessages);
  return (
    <SettingsCard title={t.backup} caption={t.backupHint}>
      <LastBackup />
      <Button
        kind="secondary"
        label={t.title}
        icon={Archive}
        onPress={() => router.push('/backup')}
        testID="open-backup"
      />
    </SettingsCard>
  );
}
