import { router, useLocalSearchParams } from 'expo-router';

/** Which of a screen's tabs shows. It lives in the route, which outlasts the lock. */
export function useRouteTab<const Tab extends string>(
  tabs: readonly [Tab, ...Tab[]],
): [Tab, (tab: Tab) => void] {
  const params = useLocalSearchParams<{ tab?: string }>();
  return [tabs.find((tab) => tab === params.tab) ?? tabs[0], (tab) => router.setParams({ tab })];
}
