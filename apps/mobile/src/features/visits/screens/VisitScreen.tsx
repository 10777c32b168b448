import type { Visit } from '@crm/domain';
import { useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Page } from '@/components/layout';
import { Notice } from '@/components/ui';
import { RecordMissing } from '@/features/directory';
import { rowOf, tableOf, useAccountState, useMe } from '@/store';
import { Briefing } from '../components/Briefing';
import { FollowUpTiles } from '../components/FollowUpTiles';
import { LocationResult } from '../components/LocationResult';
import { PlanTiles } from '../components/PlanTiles';
import { Prepared } from '../components/Prepared';
import { ManagerFooter, RepFooter } from '../components/VisitFooter';
import { VisitHeader } from '../components/VisitHeader';
import { VisitMarks } from '../components/VisitMarks';
import { VisitNotes } from '../components/VisitNotes';
import { VisitProgress } from '../components/VisitProgress';
import { useRoutedVisit } from '../hooks/useRoutedVisit';
import { useShownVisit } from '../hooks/useShownVisit';

export function VisitScreen(): ReactElement {
  const [id, open] = useRoutedVisit();
  // Keyed, so that one visit's text and outcome can never carry over to another.
  return <VisitPage key={id} id={id} onOpen={open} />;
}

type PageProps = { id: string; onOpen: (id: string) => void };

function VisitPage({ id, onOpen }: PageProps): ReactElement {
  const { fetched, visit, editable, gone } = useShownVisit(id);
  const me = useMe();
  // What lies under the editor follows a frame later, so that a tap is answered sooner.
  const settled = useDeferredValue(visit, null);
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);

  // The editor opens at the top, wherever the rep had read down to.
  useEffect(() => {
    if (editable) requestAnimationFrame(() => scroll.current?.scrollTo({ y: 0, animated: false }));
  }, [editable]);

  if (!visit) return <RecordMissing title="Visit" fetched={fetched} />;
  const mine = visit.repId === me.id;
  const started = visit.checkInAt !== null;
  const hasNotes = editable || started || visit.notes !== '';
  // The editor comes ahead of the buttons for checking out, too.
  const buttonsFor = visit.status === 'in_progress' ? settled : visit;
  const footer = mine
    ? buttonsFor && <RepFooter visit={buttonsFor} onOpen={onOpen} />
    : visit.status === 'in_progress' && <ManagerFooter visit={visit} />;

  return (
    <Page title="Visit" scrollRef={scroll} footer={!gone && footer}>
      <VisitHeader visit={visit} showRep={!mine} />
      {gone && (
        <Notice
          kind="warning"
          title="This visit is no longer in your schedule"
          message="It was deleted or given to someone else. Whatever you type here is kept."
        />
      )}
      {started && <LocationResult visit={visit} mine={mine} />}
      <VisitMarks visit={visit} />
      {(hasNotes || mine) && (
        <Prepared shown={hasNotes}>
          <VisitNotes visit={visit} editable={editable || !hasNotes} />
        </Prepared>
      )}
      {settled && <BelowTheNotes visit={settled} gone={gone} />}
    </Page>
  );
}

type BelowProps = { visit: Visit; gone: boolean };

function BelowTheNotes({ visit, gone }: BelowProps): ReactElement {
  const { id, customerId, status } = visit;
  const hasCustomer = useAccountState((state) => !!rowOf(tableOf(state, 'customers'), customerId));
  return (
    <>
      {visit.checkInAt && hasCustomer && <FollowUpTiles visitId={id} customerId={customerId} />}
      {status !== 'cancelled' && <VisitProgress visit={visit} />}
      <Briefing visitId={id} customerId={customerId} />
      {status === 'planned' && !gone && <PlanTiles visit={visit} />}
    </>
  );
}
