import type { Billing } from './billing';
import { deviceStore } from './deviceStore';

/** Absent where there is no store. Metro drops the `require`, and its module, from a release bundle. */
export const billing: Billing | undefined = __DEV__
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('./simulatedBilling').simulatedBilling
  : deviceStore();
