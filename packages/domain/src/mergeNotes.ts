import { diff3Merge, diffComm } from 'node-diff3';

/** Past this many sentences the diff grows too slow, and the texts count as one conflict. */
const DIFF_SENTENCES = 1000;

/** Each piece keeps the white space before it, so adding to a text leaves its last piece alone. */
function sentences(text: string): string[] {
  return text === '' ? [] : text.split(/(?<=[.!?。])(?=\s)|(?<!\s)(?=\s*\n)/);
}

/** Tells whether a sentence is one of `pieces`, or the first words of one. */
function saidIn(pieces: string[]): (sentence: string) => boolean {
  const all = pieces.map((piece) => `\n${piece.trim()} `).join('');
  return (sentence) => sentence.trim() === '' || all.includes(`\n${sentence.trim()} `);
}

/**
 * The incoming words, then on a new line whatever the stored side added. In this order, a device
 * that keeps typing merges cleanly from then on.
 */
function keepBoth(base: string[], stored: string[], incoming: string[]): string {
  const known = saidIn([...base, ...incoming]);
  const stem = base.at(-1)?.trim() ?? '';
  const bothContinueStem = stem !== '' && saidIn(incoming)(stem);
  const added = stored
    .filter((sentence) => !known(sentence))
    .map((sentence) =>
      bothContinueStem && sentence.trimStart().startsWith(`${stem} `)
        ? sentence.trimStart().slice(stem.length)
        : sentence,
    )
    .join('');
  if (incoming.length === 0 || added === '') return incoming.join('') + added;
  return `${incoming.join('')}\n${added.trimStart()}`;
}

/**
 * Words that the stored text merely lacks may never have arrived (a restored backup, a write set
 * aside), so they are not taken for a deletion.
 */
function withoutDeletions(base: string[], stored: string[]): string[] {
  return diffComm(base, stored).flatMap((part) => {
    if (part.common) return part.common;
    return part.buffer2.every(saidIn(part.buffer1)) ? part.buffer1 : part.buffer2;
  });
}

/** Applies an edit that began from `base` to notes that now read `stored`, losing neither's words. */
export function mergeNotes(base: string, stored: string, incoming: string): string {
  if (stored === base || stored === incoming) return incoming;
  if (incoming === base && !base.startsWith(stored)) return stored;
  const [was, theirs, ours] = [sentences(base), sentences(stored), sentences(incoming)];
  if (base.startsWith(stored) || was.length + theirs.length + ours.length > DIFF_SENTENCES) {
    return keepBoth(was, theirs, ours);
  }
  return diff3Merge(withoutDeletions(was, theirs), was, ours)
    .map(({ ok, conflict }) => (ok ? ok.join('') : keepBoth(conflict.o, conflict.a, conflict.b)))
    .join('');
}
