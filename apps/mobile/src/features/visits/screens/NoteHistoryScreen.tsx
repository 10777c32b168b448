import { Refusal, type VisitNote } from '@crm/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Page } from '@/components/layout';
import {
  AppText,
  LongList,
  NothingYet,
  Notice,
  SearchField,
  SkeletonRows,
  useSearchText,
} from '@/components/ui';
import { RecordMissing } from '@/features/directory';
import { countOf } from '@/services/format';
import { useAccount, useFetched, useRecord } from '@/store';
import { NoteCard } from '../components/NoteCard';
import { useCustomerNotes } from '../hooks/useCustomerNotes';
import { useNoteSearch } from '../hooks/useNoteSearch';

export function NoteHistoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { api } = useAccount();
  const customer = useRecord('customers', id);
  const history = useFetched(id, () =>
    api.list<VisitNote>(`/customers/${encodeURIComponent(id)}/notes`),
  );
  const notes = useCustomerNotes(id, { fetched: history.answer });
  const [text, query] = useSearchText();
  const { words, found } = useNoteSearch(notes, query);

  if (history.error instanceof Refusal || (!customer && !history.answer)) {
    return <RecordMissing title="Customer" fetched={history} />;
  }
  const empty =
    words.length > 0 ? (
      <NothingYet
        icon="search-outline"
        title="No note has those words"
        action={{ label: 'Show all notes', onPress: () => text.set('') }}
      />
    ) : (
      <NothingYet
        icon="document-text-outline"
        title="No notes yet"
        hint="Check in at this shop, and what you write will be kept here."
      />
    );
  return (
    <Page title="Note history" scroll={false}>
      <LongList
        items={found}
        keyOf={(note) => note.id}
        renderItem={(note) => <NoteCard note={note} words={words} />}
        empty={history.loading ? <SkeletonRows /> : empty}
        header={
          <>
            <AppText role="heading" variant="title">
              {customer?.name}
            </AppText>
            <SearchField label="Search notes" text={text} />
            {history.error ? (
              <Notice
                kind="warning"
                message="Only the notes on this device are shown. Older ones need a connection."
                action={{ label: 'Try again', onPress: history.reload }}
              />
            ) : null}
            <AppText role="status" variant="detail" tone="muted">
              {words.length > 0 && `${found.length} of `}
              {countOf(notes.length, 'note')}
              {history.loading && ', looking for older ones…'}
            </AppText>
          </>
        }
      />
    </Page>
  );
}
