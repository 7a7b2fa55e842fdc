import AppWindow from 'lucide-react-native/icons/app-window';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';

import { useTexts } from '@/components/hooks/context';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Curtain } from '@/components/ui/Curtain';
import { persistence, useStorageStatus } from '@/data/storage/persistence';
import { commonMessages } from '@/lib/i18n/common';

import { storageMessages } from './messages';

/** Stands in for the app while its data cannot be opened. It is outside the lock, so it shows no record. */
export function RecoveryScreen(): ReactNode {
  const t = useTexts(storageMessages);
  const common = useTexts(commonMessages);
  const { phase, failure } = useStorageStatus();
  if (phase === 'otherTab') {
    return (
      <Curtain icon={AppWindow} title={t.otherTab} message={t.otherTabHint} testID="storage-other-tab" />
    );
  }
  if (phase === 'newer') {
    return <Curtain icon={CircleArrowUp} title={t.newer} message={t.newerHint} testID="storage-newer" />;
  }
  return (
    <Curtain icon={LifeBuoy} title={t.unreadable} message={t.unreadableHint} testID="storage-recovery">
      <AppText variant="caption" tone="textSecond" centered selectable>
        {failure}
      </AppText>
      <Button label={common.tryAgain} onPress={persistence.retryLoading} testID="recovery-retry" />
    </Curtain>
  );
}
