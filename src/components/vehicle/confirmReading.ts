import { confirm } from '@/components/ui/dialogs';
import { formatKm } from '@/data/modules/vehicle/services';
import { currentContext } from '@/data/services/context';
import { commonMessages } from '@/lib/i18n/common';

import { vehicleMessages } from './messages';

/** Asks only when the entered odometer reading is below the last one. */
export async function confirmReading(
  entered: number | undefined,
  last: number | undefined,
): Promise<boolean> {
  if (entered === undefined || last === undefined || entered >= last) return true;
  const { language } = currentContext().locale;
  const t = vehicleMessages[language];
  return confirm({
    title: t.lowerTitle,
    message: t.lowerMessage(formatKm(entered, language), formatKm(last, language)),
    confirmLabel: commonMessages[language].save,
    warns: false,
  });
}
