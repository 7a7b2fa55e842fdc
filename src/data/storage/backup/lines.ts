import { type Fields, isObject, parseJson } from '../json';
import type { Work } from '../slices';

// A file of ours is ordinary JSON with a run of records on each line. Neither writing nor parsing
// can be interrupted, so a large file is done a line at a time.

const RECORDS_PER_LINE = 200;
const OPENING = ',"data":{\n';
const SEPARATOR = ',\n';
const CLOSING = '\n}}';

export interface List {
  name: string;
  items: readonly object[];
  /** Adds what the file has and the record lacks. */
  complete?(item: object): object;
}

/** The JSON of `{ ...header, data }`, where `data` holds the lists. */
export function* writeLines(header: Fields, lists: readonly List[]): Work<string> {
  const sections: string[] = [];
  for (const { name, items, complete } of lists) {
    const lines: string[] = [];
    for (let start = 0; start < items.length; start += RECORDS_PER_LINE) {
      const run = items.slice(start, start + RECORDS_PER_LINE);
      const json = JSON.stringify(complete ? run.map(complete) : run);
      // Unescaped, U+FFFD would look like a file saved in the wrong encoding.
      lines.push(json.slice(1, -1).replaceAll('\uFFFD', '\\ufffd'));
      yield;
    }
    sections.push(`"${name}":[${lines.join(SEPARATOR)}]`);
  }
  return `${JSON.stringify(header).slice(0, -1)}${OPENING}${sections.join(SEPARATOR)}${CLOSING}\n`;
}

/** What `JSON.parse` gives for trimmed text that `writeLines` laid out. Nothing for any other text. */
export function* readLines(text: string): Work<Fields | undefined> {
  const headerEnd = text.endsWith(CLOSING) ? text.indexOf(OPENING) : -1;
  const header = headerEnd > 0 && parseJson(`${text.slice(0, headerEnd)}}`);
  if (!isObject(header)) return undefined;

  const lists = new Map<string, unknown[]>();
  let open: unknown[] | undefined;
  for (const line of text.slice(headerEnd + OPENING.length, -CLOSING.length).split(SEPARATOR)) {
    const [start = '', name] = (!open && /^"(\w+)":\[/.exec(line)) || [];
    if (name) lists.set(name, (open = []));
    const isLast = line.endsWith(']');
    const run = parseJson(`[${line.slice(start.length)}${isLast ? '' : ']'}`);
    if (!open || !Array.isArray(run)) return undefined;
    if (run.length === 0 && !(name && isLast)) return undefined;
    for (const item of run) open.push(item);
    if (isLast) open = undefined;
    yield;
  }
  return open ? undefined : { ...header, data: Object.fromEntries(lists) };
}
