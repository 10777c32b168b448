import { commands } from '@crm/domain';
import type { ReactElement } from 'react';
import { TextField } from '@/components/form';
import { Button, Section } from '@/components/ui';
import { useAccount, useDraftForm, useHistory, useRecordsWhere } from '@/store';
import { CommentCard } from './CommentCard';

const schema = commands.commentOnIssue.schema.pick(['text']);

type Props = {
  issueId: string;
  /** An old issue's comments are not kept on the phone. */ fetch: boolean;
};

export function CommentThread({ issueId, fetch }: Props): ReactElement {
  const account = useAccount();
  useHistory('issueComments', fetch ? { issueId } : null);
  const comments = useRecordsWhere('issueComments', (comment) => comment.issueId === issueId);
  const { form, submit } = useDraftForm({
    name: `comment/${issueId}`,
    initial: { text: '' },
    schema,
    save: ({ text }) =>
      account.submit(commands.commentOnIssue, account.newId(), {
        issueId,
        text,
        at: account.now(),
      }),
  });
  return (
    <Section title="Comments">
      {[...comments]
        .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
        .map((comment) => (
          <CommentCard key={comment.id} comment={comment} />
        ))}
      <TextField control={form.control} name="text" label="Your comment" multiline />
      <Button variant="secondary" icon="chatbubble-outline" label="Add comment" onPress={submit} />
    </Section>
  );
}
