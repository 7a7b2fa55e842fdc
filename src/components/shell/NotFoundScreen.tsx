import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { useTexts } from '@/components/hooks/context';
import { goBack } from '@/components/hooks/navigation';
import { Button } from '@/components/ui/Button';
import { Curtain } from '@/components/ui/Curtain';
import { commonMessages } from '@/lib/i18n/common';

import { shellMessages } from './messages';

export function NotFoundScreen(): ReactNode {
  const t = useTexts(shellMessages);
  const common = useTexts(commonMessages);
  return (
    <Curtain icon={Compass} title={t.notFound} message={t.notFoundHint}>
      <Button label={common.back} onPress={goBack} />
    </Curtain>
  );
}
