import type { VisitNote } from '@crm/domain';
import { useState, type ReactElement } from 'react';
import { AppText, Box, Card, StatusPill, TextLink } from '@/components/ui';
import { formatDay } from '@/services/format';
import { OUTCOME_LOOKS } from '../constants/looks';
import { useMemberName } from '../hooks/useMemberName';
import { excerptOf } from '../noteSearch';

type Props = {
  note: VisitNote;
  /** Words searched for: a long note shows the part that holds them. */
  words?: readonly string[];
};

export function NoteCard({ note, words = [] }: Props): ReactElement {
  const author = useMemberName(note.authorId);
  // By id, because a long list reuses this card for other notes.
  const [unfoldedId, setUnfoldedId] = useState<string>();
  const unfolded = unfoldedId === note.id;
  const whole = note.text.trim();
  const excerpt = excerptOf(whole, words);
  return (
    <Card>
      <Box className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <AppText variant="label" tone="muted" className="shrink">
          {formatDay(note.at)} · {author}
        </AppText>
        {note.outcome && <StatusPill {...OUTCOME_LOOKS[note.outcome]} />}
      </Box>
      <AppText selectable>{unfolded ? whole : excerpt}</AppText>
      {excerpt !== whole && (
        <Box className="-my-3 items-start">
          <TextLink
            label={unfolded ? 'Show less' : 'Read more'}
            onPress={() => setUnfoldedId(unfolded ? undefined : note.id)}
          />
        </Box>
      )}
    </Card>
  );
}
