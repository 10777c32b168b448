import { diff3Merge, diffComm } from 'node-diff3';
import { alignWords, wordsOf } from './alignWords';

/** Past this many sentences the diff grows too slow, and the texts count as one conflict. */
const DIFF_SENTENCES = 1000;

/** Each piece keeps the white space before it, so adding to a text leaves its last piece alone. */
function sentences(text: string): string[] {
  return text === '' ? [] : text.split(/(?<=[.!?。])(?=\s)|(?<!\s)(?=\s*\n)/);
}

/** A piece that began a text has no white space before it, and must not run into another. */
function joined(pieces: string[]): string {
  return pieces
    .filter((piece) => piece !== '')
    .map((piece, index) => (index > 0 && /^\S/.test(piece) ? `\n${piece}` : piece))
    .join('');
}

/** Tells whether a sentence is one of `pieces`, or the first words of one. */
function saidIn(pieces: string[]): (sentence: string) => boolean {
  const all = pieces.map((piece) => `\n${piece.trim()} `).join('');
  return (sentence) => sentence.trim() === '' || all.includes(`\n${sentence.trim()} `);
}

/**
 * The incoming text, then on a new line those stored sentences that it and `base` lack. In this
 * order, a device that keeps typing merges cleanly from then on.
 */
function keepBoth(base: string, stored: string, incoming: string): string {
  const known = saidIn([...sentences(base), ...sentences(incoming)]);
  const added = sentences(stored)
    .filter((sentence) => !known(sentence))
    .join('');
  if (incoming === '' || added === '') return incoming + added;
  return `${incoming.trimEnd()}\n${added.trimStart()}`;
}

/**
 * Puts the words that the stored side added into the incoming text, so that the words which both
 * share are not said twice. Undefined if it reworded any, as weaving would then garble them.
 */
function weave(base: string, stored: string, incoming: string): string | undefined {
  const was = wordsOf(base);
  const theirs = alignWords(was, wordsOf(stored));
  const ours = alignWords(was, wordsOf(incoming));
  let woven = '';
  for (const [index, { word, gap }] of was.entries()) {
    const [their, our] = [theirs[index], ours[index]];
    const isLast = index === was.length - 1;
    const theyKeptNext = isLast || theirs[index + 1] !== undefined;
    if (their?.added && !theyKeptNext) return undefined;
    if (our) woven += word;
    const ourSequel = our ? our.gap + our.added : '';
    if (their && theyKeptNext && ourSequel === gap && our) woven += their.gap + their.added;
    else if (!their?.added) woven += ourSequel;
    else if (our?.added) woven += our.gap + bothAdditions(their.added, our.added);
    else woven = `${(woven + ourSequel).trimEnd()}\n${their.added}`;
  }
  return woven;
}

function bothAdditions(stored: string, incoming: string): string {
  const [theirs, ours] = [stored.trimEnd(), incoming.trimEnd()];
  if (stored.startsWith(`${ours} `)) return stored;
  return keepBoth('', theirs, ours) + (stored.slice(theirs.length) || incoming.slice(ours.length));
}

function resolve(base: string, stored: string, incoming: string): string {
  return weave(base, stored, incoming) ?? keepBoth(base, stored, incoming);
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
  if (stored === incoming || base.startsWith(stored)) return incoming;
  if (incoming === base) return stored;
  const [was, theirs, ours] = [sentences(base), sentences(stored), sentences(incoming)];
  if (was.length + theirs.length + ours.length > DIFF_SENTENCES) {
    return resolve(base, stored, incoming);
  }
  const regions = diff3Merge(withoutDeletions(was, theirs), was, ours).map(({ ok, conflict }) =>
    ok ? joined(ok) : resolve(joined(conflict.o), joined(conflict.a), joined(conflict.b)),
  );
  return joined(regions);
}
