import { collections } from '@/data/registry';
import type { Fault } from '@/data/storage/backup/format';
import type { Language } from '@/lib/i18n/messages';
import { describeProblem } from '@/lib/validation/problems';

import { faultMessages } from './messages';

/** The line under "Not a valid backup". */
export function describeFault(fault: Fault, language: Language): string {
  const t = faultMessages[language];
  if (!('section' in fault)) return t.file[fault.kind];
  const section = fault.section === 'settings' ? t.settings : collections[fault.section].label[language];
  if (fault.kind === 'notAList') return `${section}: ${t.notAList}`;
  const item = t.item(section, fault.position);
  if (fault.kind === 'duplicate') return `${item}: ${t.duplicate}`;
  return `${fault.field ? `${item}, “${fault.field}”` : item}: ${describeProblem(fault.problem, language)}`;
}
