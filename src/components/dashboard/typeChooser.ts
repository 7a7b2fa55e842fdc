import { router } from 'expo-router';

import { ask } from '@/components/ui/dialogs';
import { glyphs } from '@/components/ui/glyphs';
import { modules } from '@/data/registry';
import { currentTexts } from '@/data/services/context';
import { reportFailure } from '@/data/services/notices';

import { dashboardMessages } from './messages';

export function chooseTypeToAdd(): void {
  const options = modules
    .flatMap((module) => module.creatable)
    .map(({ label, glyph, href }) => ({
      value: href,
      label: currentTexts(label),
      icon: glyphs[glyph],
      testID: `add-${glyph}`,
    }));
  ask({ title: currentTexts(dashboardMessages).chooserTitle, options, inColumns: true })
    .then((href) => href && router.push(href))
    .catch(reportFailure);
}
