import type { ReactNode } from 'react';

import { ContextProvider } from '@/components/hooks/context';
import { useStore } from '@/data/storage/store';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function Providers({ children }: { children: ReactNode }): ReactNode {
  const theme = useStore((state) => state.settings.theme);
  return (
    <ThemeProvider choice={theme}>
      <ContextProvider>{children}</ContextProvider>
    </ThemeProvider>
  );
}
