import {
  commands,
  field,
  localDay,
  localInstant,
  localTime,
  type Day,
  type Visit,
} from '@crm/domain';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { goBack } from '@/components/layout';
import { formatDayTime } from '@/services/format';
import { showToast } from '@/services/toast';
import { useAccount, useDraftForm, useMe, useRecord, useToday, type DraftForm } from '@/store';

export type VisitValues = Pick<Visit, 'durationMin' | 'purpose' | 'repId'> & {
  customerId: string | null;
  day: Day;
  time: string;
};

/** A planned visit to change, or what is already known of a new one. */
export type VisitStart = { visit?: Visit; customerId?: string; day?: Day };

const planning = commands.scheduleVisit.schema;
const schema = planning.pick(['customerId', 'repId', 'purpose']).shape({
  day: yup.string().required('Choose a date').concat(field.day('Date')),
  time: yup.string().required('Choose a start time'),
  durationMin: (planning.fields.durationMin as yup.NumberSchema).required('Enter a duration'),
});

const HALF_HOUR_MS = 30 * 60_000;
const START_OF_DAY = '09:00';
const USUAL_MINUTES = 30;

function suggestedTime(day: Day): string {
  const soon = new Date(Math.ceil(Date.now() / HALF_HOUR_MS) * HALF_HOUR_MS).toISOString();
  return localDay(soon) === day ? localTime(soon) : START_OF_DAY;
}

/** The customer's rep, or the member themselves where it has no active one. */
function useUsualRep(customerId: string | null | undefined): string {
  const me = useMe();
  const rep = useRecord('members', useRecord('customers', customerId)?.assignedRepId);
  return rep?.active ? rep.id : me.id;
}

export function useVisitForm({ visit, ...start }: VisitStart): DraftForm<VisitValues> {
  const account = useAccount();
  const today = useToday();
  const [id] = useState(() => visit?.id ?? account.newId());
  const firstRepId = useUsualRep(start.customerId);
  const firstDay = visit ? localDay(visit.scheduledAt) : (start.day ?? today);

  const draft = useDraftForm<VisitValues>({
    name: visit ? `visit/${id}` : `visit/new/${start.customerId ?? ''}`,
    initial: {
      customerId: visit?.customerId ?? start.customerId ?? null,
      repId: visit?.repId ?? firstRepId,
      day: firstDay,
      time: visit ? localTime(visit.scheduledAt) : suggestedTime(firstDay),
      durationMin: visit?.durationMin ?? USUAL_MINUTES,
      purpose: visit?.purpose ?? '',
    },
    schema,
    async save({ day, time, customerId, ...details }, changed) {
      const scheduledAt = localInstant(day, time);
      if (!visit) {
        const plan = { ...details, customerId: customerId ?? '', scheduledAt };
        const stored = account.submit(commands.scheduleVisit, id, plan);
        showToast(`Visit scheduled for ${formatDayTime(scheduledAt)}`);
        return stored;
      }
      if (Object.keys(changed).length === 0) return;
      const { day: newDay, time: newTime, ...changedDetails } = changed;
      return account.submit(commands.editVisit, id, {
        ...changedDetails,
        ...((newDay ?? newTime) && { scheduledAt }),
      });
    },
    onSaved: goBack,
  });

  // Choosing another customer brings its rep along; a rep picked after that stays.
  const { control, setValue } = draft.form;
  const customerId = useWatch({ control, name: 'customerId' });
  const usualRepId = useUsualRep(customerId);
  const lastCustomerId = useRef(customerId);
  useEffect(() => {
    if (lastCustomerId.current !== customerId) setValue('repId', usualRepId);
    lastCustomerId.current = customerId;
  }, [customerId, usualRepId, setValue]);

  return draft;
}
