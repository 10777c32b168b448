import type { Visit } from '@crm/domain';
import type { ReactElement } from 'react';
import { AppText, Card, Section } from '@/components/ui';
import { formatDayTime } from '@/services/format';
import { NotesEditor } from './NotesEditor';

type Props = { visit: Visit; editable: boolean };

export function VisitNotes({ visit, editable }: Props): ReactElement {
  const { notes, notesEditedAt, checkOutAt } = visit;
  return (
    <Section title="Notes">
      {editable ? (
        <NotesEditor visitId={visit.id} stored={notes} />
      ) : (
        <Card>
          <AppText selectable tone={notes ? 'ink' : 'muted'}>
            {notes || 'Nothing has been written on this visit.'}
          </AppText>
        </Card>
      )}
      {checkOutAt && notesEditedAt && notesEditedAt > checkOutAt ? (
        <AppText variant="detail" tone="muted">
          Edited after check-out, {formatDayTime(notesEditedAt)}
        </AppText>
      ) : null}
    </Section>
  );
}
