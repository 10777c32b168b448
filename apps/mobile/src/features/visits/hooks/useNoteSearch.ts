import { searchable, type VisitNote } from '@crm/domain';
import { useMemo } from 'react';
import { searchWords } from '../noteSearch';

/** The words of `query`, and the notes that hold them all. */
export function useNoteSearch(
  notes: VisitNote[],
  query: string,
): { words: string[]; found: VisitNote[] } {
  const words = useMemo(() => searchWords(query), [query]);
  const texts = useMemo(() => notes.map((note) => searchable(note.text)), [notes]);
  const found = notes.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  return { words, found };
}
