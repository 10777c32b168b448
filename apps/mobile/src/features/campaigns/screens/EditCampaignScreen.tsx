import { commands } from '@crm/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { goBack } from '@/components/layout';
import { Button, confirm } from '@/components/ui';
import { RecordMissing } from '@/features/directory';
import { attempt, useAccount, useOpenedRecord } from '@/store';
import { CampaignForm } from '../components/CampaignForm';

export function EditCampaignScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useAccount();
  const opened = useOpenedRecord('campaigns', id);
  if (!opened.answer) return <RecordMissing title="Campaign" fetched={opened} />;
  const { title, body, imageId, target, startDate, endDate } = opened.answer;

  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Delete this campaign?',
      message: 'Its sends are deleted with it. To keep them, set its end date instead.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    const send = (): Promise<void> => account.sendNow(commands.deleteCampaign, id);
    if (agreed && (await attempt(send, 'Deleting a campaign'))) goBack();
  };

  return (
    <CampaignForm
      title="Edit campaign"
      name={`campaign/${id}`}
      action="Changing a campaign"
      initial={{ title, body, imageId, target, startDate, endDate }}
      save={(_values, changed) => account.sendNow(commands.editCampaign, id, changed)}
    >
      <Button variant="danger" label="Delete campaign" onPress={() => void remove()} />
    </CampaignForm>
  );
}
