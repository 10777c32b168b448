import { searchable } from '@crm/domain';

const EXCERPT_CHARACTERS = 280;
const EXCERPT_LINES = 6;
const WORDS_BEFORE_MATCH = 6;

export function searchWords(query: string): string[] {
  return searchable(query).split(/\s+/).filter(Boolean);
}

/** The start of a long note, or its part around the first of `words`. A short note is whole. */
export function excerptOf(text: string, words: readonly string[]): string {
  const opening = openingOf(text);
  const holdsWord = (part: string): boolean =>
    words.some((word) => searchable(part).includes(word));
  if (words.length === 0 || opening === text || holdsWord(opening)) return opening;
  const pieces = text.split(/\s+/);
  const from = pieces.findIndex(holdsWord) - WORDS_BEFORE_MATCH;
  return from > 0 ? `…${openingOf(pieces.slice(from).join(' '))}` : opening;
}

function openingOf(text: string): string {
  const characters = Array.from(text.slice(0, 2 * EXCERPT_CHARACTERS)).slice(0, EXCERPT_CHARACTERS);
  const opening = characters.join('').split('\n').slice(0, EXCERPT_LINES).join('\n');
  return opening === text ? text : `${opening.trimEnd()}…`;
}
