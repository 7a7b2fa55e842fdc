import { anyOf, type Vocabulary } from '../meaning';
import { dates } from './dates';
import { lookalikes } from './lookalikes';
import { repeats } from './repeats';
import { times } from './times';
import { words } from './words';

export const english: Vocabulary = {
  rules: {
    ...words,
    ...dates,
    ...times,
    ...repeats,
    ...lookalikes,
    kind: {
      ...anyOf('please? remind me to|about|that|of?', 'set|add|create a? reminder to?'),
      reminder: { needs: 'opening' },
      alarm: { alarm: true, needs: 'timed' },
      'set|add|create|with an|the|my? alarm': { alarm: true },
      'an alarm': { alarm: true, needs: 'timed' },
      'wake me up?': { alarm: true },
    },
    link: { 'to|about|that|for': { needs: 'requested' } },
  },
  shapes: { word: /^[a-z]+$/ },
  joiners: 'with without before after for and if when at in to on please -',
};
