import type { Visit } from '@crm/domain';
import { useState } from 'react';
import { useAccount, useMe, useOpenedRecord, type Fetched } from '@/store';

export interface ShownVisit {
  fetched: Fetched<Visit>;
  visit: Visit | undefined;
  editable: boolean;
  /** It has left this phone, and is shown as it last was. */
  gone: boolean;
}

/** Once the notes editor is open it stays, even if a sync takes the visit or its check-in away. */
export function useShownVisit(id: string, exists: boolean): ShownVisit {
  const { notes } = useAccount();
  const me = useMe();
  const fetched = useOpenedRecord('visits', exists ? id : null);
  const current = fetched.answer;
  const [edited, setEdited] = useState<Visit>();
  const hasNotes = Boolean(current?.checkInAt || current?.notes || notes.textOf(id));
  const editable = edited !== undefined || (current?.repId === me.id && hasNotes);
  if (editable && current && current !== edited) setEdited(current);
  return { fetched, visit: current ?? edited, editable, gone: !current && editable };
}
