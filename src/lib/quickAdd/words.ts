import { fold } from '@/lib/text/fold';

/** What stands between spaces. A word goes into a chip or into the title as a whole. */
export interface Word {
  typed: string;
  /** Whether a space stood before it, which "milk,eggs" lacks. */
  spaced: boolean;
  /** Folded runs of letters, numbers and signs: "9'da" is `9` and `da`. */
  pieces: string[];
  endsClause: boolean;
}

const WORD = /(\s*)((?:\d,\d|[^\s,;])+[,;]*|[,;]+)/g;
const PIECE = /\d{1,4}-\d\d?-\d{2,4}|\d+(?:[:.,/]\d+)*|[a-z]+|[^'`´ʼ.,;:!?()"…]/g;

export function splitWords(line: string): Word[] {
  return Array.from(line.matchAll(WORD), ([, space, typed = '']) => ({
    typed,
    spaced: space !== '',
    pieces: fold(typed).replace(/[–—]/g, '-').match(PIECE) ?? [typed],
    endsClause: /[,;:!?)]$/.test(typed),
  }));
}

const SEPARATOR = /^[-–—,;:.]+$/;

/** Joins the words that no chip took, without the punctuation that set the others apart. */
export function joinWords(words: readonly Word[], isTaken: (index: number) => boolean): string {
  let text = '';
  let followsGap = false;
  words.forEach(({ typed, spaced }, index) => {
    if (isTaken(index) || (followsGap && text === '' && SEPARATOR.test(typed))) {
      followsGap = true;
    } else {
      text += text !== '' && (spaced || followsGap) ? ` ${typed}` : typed;
      followsGap = false;
    }
  });
  return followsGap ? text.replace(/(?: [-–—,;:]+|[,;:])$/, '') : text;
}
