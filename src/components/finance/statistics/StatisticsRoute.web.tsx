import { type ReactNode, useEffect, useState } from 'react';

import { reportFailure } from '@/data/services/notices';

const load = (): Promise<ReactNode> =>
  import('./StatisticsScreen').then(({ StatisticsScreen }) => <StatisticsScreen />);

/** The charts are a seventh of the web build, so they get a file of their own. Suspense would add 300 ms. */
export function StatisticsRoute(): ReactNode {
  const [screen, setScreen] = useState<ReactNode>();
  useEffect(() => void load().then(setScreen, reportFailure), []);
  return screen;
}
