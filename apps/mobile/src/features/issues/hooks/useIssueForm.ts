import { commands, type InputOf, type Issue, type IssueCategory } from '@crm/domain';
import { useState } from 'react';
import { goBack } from '@/components/layout';
import { usePhotoPicking, type PhotoPicking } from '@/features/photos';
import { photoFiles } from '@/services/photoFiles';
import { showToast } from '@/services/toast';
import { rowOf, useAccount, useDraftForm, useMe, type DraftForm } from '@/store';

type Values = Pick<Issue, 'priority' | 'description' | 'photoIds' | 'assigneeId'> & {
  customerId: string | null;
  category: IssueCategory | null;
};

export interface IssueFormStart {
  /** The issue to edit. Without one, the form logs a new issue. */
  issue?: Issue;
  customerId?: string;
  visitId?: string;
}

type IssueDraft = DraftForm<Values> & { picking: PhotoPicking; removePhoto(id: string): void };

export function useIssueForm({ issue, customerId, visitId }: IssueFormStart): IssueDraft {
  const account = useAccount();
  const me = useMe();
  const [id] = useState(() => issue?.id ?? account.newId());
  const [initial] = useState<Values>({
    customerId: issue?.customerId ?? customerId ?? null,
    category: issue?.category ?? null,
    priority: issue?.priority ?? 'normal',
    description: issue?.description ?? '',
    photoIds: issue?.photoIds ?? [],
    assigneeId: issue?.assigneeId ?? me.id,
  });
  const isNewPhoto = (photoId: string): boolean => !initial.photoIds.includes(photoId);

  const draft = useDraftForm<Values>({
    name: issue ? `issue/${issue.id}` : `issue/new/${visitId ?? customerId ?? ''}`,
    initial,
    schema: commands.logIssue.schema,
    async save(values, changed) {
      if (issue && Object.keys(changed).length === 0) return true;
      const logged = { ...values, visitId, at: account.now() } as InputOf<typeof commands.logIssue>;
      // The issue is queued before its photos, so that it never depends on one of them.
      const storing = issue
        ? account.submit(commands.editIssue, id, changed as InputOf<typeof commands.editIssue>)
        : account.submit(commands.logIssue, id, logged);
      const shop = rowOf(account.store.getState().records.shown.issues, id)?.customerName ?? '';
      const uploads = values.photoIds
        .filter(isNewPhoto)
        .map((one) => account.submitPhoto(one, shop));
      return (await Promise.all([storing, ...uploads])).every(Boolean);
    },
    onSaved() {
      showToast(issue ? 'Issue saved' : 'Issue logged');
      goBack();
    },
  });

  const photoIds = (): string[] => draft.form.getValues('photoIds');
  const picking = usePhotoPicking((kept) => draft.form.setValue('photoIds', [...photoIds(), kept]));
  // A saved photo's file belongs to the queue, which may have yet to upload it.
  const release = (ids: string[]): void =>
    void Promise.allSettled(ids.filter(isNewPhoto).map(photoFiles.release));

  return {
    ...draft,
    picking,
    removePhoto(removed) {
      draft.form.setValue(
        'photoIds',
        photoIds().filter((one) => one !== removed),
      );
      release([removed]);
    },
    discard() {
      release(photoIds());
      draft.discard();
    },
  };
}
