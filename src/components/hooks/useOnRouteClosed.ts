import { useNavigationContainerRef, useRoute } from 'expo-router';
import { useEffect } from 'react';

interface RouteTree {
  routes: readonly { key?: string; state?: RouteTree }[];
}

const holds = (tree: RouteTree | undefined, key: string): boolean =>
  tree?.routes.some((route) => route.key === key || holds(route.state, key)) ?? false;

/**
 * Calls back when this screen's route has closed, also by a browser's Back, which `beforeRemove` misses.
 * The listener ends with the route and not with the component, which the lock unmounts, so the callback
 * must be safe to call more than once.
 */
export function useOnRouteClosed(callback: () => void): void {
  const container = useNavigationContainerRef();
  const { key } = useRoute();
  useEffect(() => {
    const stop = container.addListener('state', () => {
      // The screen's own `navigation.getState()` can still answer from the render before.
      if (holds(container.getRootState(), key)) return;
      stop();
      callback();
    });
  }, [container, key, callback]);
}
