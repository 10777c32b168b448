import type { Visit } from '@crm/domain';
import { useDeferredValue, type ReactElement } from 'react';
import { Page } from '@/components/layout';
import { Box, Notice, Prepared } from '@/components/ui';
import { RecordMissing } from '@/features/directory';
import { rowOf, tableOf, useAccountState, useMe } from '@/store';
import { useShownVisit } from '../hooks/useShownVisit';
import { Briefing } from './Briefing';
import { FollowUpTiles } from './FollowUpTiles';
import { LocationResult } from './LocationResult';
import { PlanTiles } from './PlanTiles';
import { ManagerFooter, RepFooter } from './VisitFooter';
import { VisitHeader } from './VisitHeader';
import { VisitMarks } from './VisitMarks';
import { VisitNotes } from './VisitNotes';
import { VisitProgress } from './VisitProgress';

type Props = {
  /** Its key as well, so that one visit's text and outcome can never carry over to another. */
  id: string;
  /** For a visit that has yet to be made: what to draw ahead of it. */
  expected?: Visit;
  onOpen: (id: string) => void;
};

export function VisitPage({ id, expected, onOpen }: Props): ReactElement {
  const { fetched, visit: stored, editable, gone } = useShownVisit(id, !expected);
  const me = useMe();
  // All but the editor follows a frame later, so that a tap is answered sooner.
  const settled = useDeferredValue(stored, null);
  const visit = stored ?? expected;
  const heading = useDeferredValue(visit);

  if (!visit) return <RecordMissing title="Visit" fetched={fetched} />;
  const mine = visit.repId === me.id;
  const started = visit.checkInAt !== null;
  const hasNotes = editable || started || visit.notes !== '';
  const buttonsFor = visit.status === 'in_progress' ? settled : visit;
  const footer = mine
    ? buttonsFor && <RepFooter visit={buttonsFor} onOpen={onOpen} />
    : visit.status === 'in_progress' && <ManagerFooter visit={visit} />;

  return (
    // The editor opens at the top, wherever the rep had read down to.
    <Page title="Visit" rewound={editable} footer={!gone && footer}>
      {gone && (
        <Notice
          kind="warning"
          title="This visit is no longer in your schedule"
          message="It was deleted or given to someone else. Whatever you type here is kept."
        />
      )}
      <Box>
        <VisitHeader visit={heading ?? visit} showRep={!mine} />
        {(hasNotes || mine) && (
          <Prepared shown={hasNotes} className="-mx-gutter -mb-1 pb-1">
            <Box className="gap-4 px-gutter pt-4">
              {(started || !hasNotes) && (
                <LocationResult visit={visit} mine={mine} awaited={!stored?.checkInAt} />
              )}
              <VisitMarks visit={visit} />
              <VisitNotes visit={visit} editable={editable || mine} />
            </Box>
          </Prepared>
        )}
      </Box>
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
