import { diffIndices } from 'node-diff3';

/** Past this many changed words the diff grows too slow, and they count as one change. */
const DIFF_WORDS = 400;

/** White space, and the punctuation that ends a word or a clause. */
const GAP = /((?:\s|(?<![.,;:!?])[.,;:!?]+(?=\s|$)|[。、，！？])+)/;

/** A word and the gap after it. A text starts with an empty word, which holds any leading gap. */
export interface Word {
  word: string;
  gap: string;
}

export function wordsOf(text: string): Word[] {
  const parts = text.split(GAP);
  if (parts[0] !== '') parts.unshift('', '');
  const words: Word[] = [];
  for (let at = 0; at < parts.length; at += 2) {
    if (at === 0 || parts[at]) words.push({ word: parts[at] ?? '', gap: parts[at + 1] ?? '' });
  }
  return words;
}

/** What follows a word in an edited text: its gap, then whatever was added there. */
export interface Sequel {
  gap: string;
  added: string;
}

/** For each word of `base`, what follows it in `edited`; undefined if it is no longer there. */
export function alignWords(base: Word[], edited: Word[]): (Sequel | undefined)[] {
  const sequels: (Sequel | undefined)[] = [];
  let last: Sequel = { gap: '', added: '' };
  let taken = 0;
  const keepUpTo = (index: number): void => {
    while (sequels.length < index) {
      last = { gap: edited[taken++]?.gap ?? '', added: '' };
      sequels.push(last);
    }
  };
  for (const { at, removed, inserted } of changesBetween(base, edited)) {
    keepUpTo(at);
    for (const { word, gap } of edited.slice(taken, (taken += inserted))) last.added += word + gap;
    sequels.length += removed;
  }
  keepUpTo(base.length);
  return sequels;
}

interface Change {
  at: number;
  removed: number;
  inserted: number;
}

function changesBetween(base: Word[], edited: Word[]): Change[] {
  const shortest = Math.min(base.length, edited.length);
  let head = 0;
  while (head < shortest && base[head]?.word === edited[head]?.word) head++;
  let tail = 0;
  while (head + tail < shortest && base.at(-1 - tail)?.word === edited.at(-1 - tail)?.word) tail++;
  const middleOf = (words: Word[]): string[] =>
    words.slice(head, words.length - tail).map(({ word }) => word);
  const [was, is] = [middleOf(base), middleOf(edited)];
  if (Math.max(was.length, is.length) > DIFF_WORDS) {
    return [{ at: head, removed: was.length, inserted: is.length }];
  }
  return diffIndices(was, is).map(({ buffer1: [at, removed], buffer2: [, inserted] }) => ({
    at: head + at,
    removed,
    inserted,
  }));
}
