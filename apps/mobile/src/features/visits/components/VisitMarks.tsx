import type { Visit } from '@crm/domain';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { formatDayTime } from '@/services/format';
import { useMemberName } from '../hooks/useMemberName';

const WORKED_AFTER: Record<NonNullable<Visit['workedAfter']>, string> = {
  cancelled: 'cancelled',
  deleted: 'deleted',
  reassigned: 'given to someone else',
};

type Props = { visit: Visit };

/** Whatever is unusual about how a visit was recorded. */
export function VisitMarks({ visit }: Props): ReactElement {
  const closer = useMemberName(visit.closedBy);
  const received = visit.checkInReceivedAt && formatDayTime(visit.checkInReceivedAt);
  return (
    <>
      {visit.checkInMocked && (
        <Notice
          kind="error"
          title="Mock location"
          message="The phone reported that an app supplied this position, so it may not be real."
        />
      )}
      {visit.workedAfter && (
        <Notice
          kind="warning"
          title="Worked on while offline"
          message={`This visit had been ${WORKED_AFTER[visit.workedAfter]} before the rep’s phone heard of it. Their work has been kept.`}
        />
      )}
      {visit.clockAhead && (
        <Notice
          kind="warning"
          title="The phone’s clock was ahead"
          message={`The times shown are the phone’s. The check-in reached the server on ${received}.`}
        />
      )}
      {visit.closedBy && <Notice message={`Closed by ${closer}, after it was left in progress.`} />}
    </>
  );
}
