import type { ReactNode } from 'react';

import { useModuleContext, useTexts } from '@/components/hooks/context';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { changeDefaultCurrency } from '@/data/services/currency';

import { CurrencyPicker } from './CurrencyPicker';
import { moneyMessages } from './messages';

export function CurrencySettings(): ReactNode {
  const t = useTexts(moneyMessages);
  const { currency } = useModuleContext();
  return (
    <SettingsCard title={t.currency} caption={t.settingsCaption}>
      <CurrencyPicker value={currency} onChange={changeDefaultCurrency} />
    </SettingsCard>
  );
}
