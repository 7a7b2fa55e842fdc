import type { Plan } from '@/data/agenda/plan';
import { allPlans } from '@/data/derived';
import { useStore } from '@/data/storage/store';

import { useModuleContext } from './context';

export function usePlans(): readonly Plan[] {
  const context = useModuleContext();
  return useStore((state) => allPlans(state, context));
}
