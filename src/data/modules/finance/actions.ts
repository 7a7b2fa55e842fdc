import { saveRecord } from '@/data/storage/actions';
import { commit, useStore } from '@/data/storage/store';

import { withEditedBill } from './bills';
import { withSettledFlag } from './debts';
import type { Bill, Debt } from './schema';

export const saveBill = (bill: Bill): void => commit(withEditedBill(useStore.getState(), bill));

export const saveDebt = (debt: Debt): void => saveRecord('debts', withSettledFlag(debt));
