import { addDays, commands } from '@crm/domain';
import { useState, type ReactElement } from 'react';
import { useAccount, useToday } from '@/store';
import { CampaignForm } from '../components/CampaignForm';

const USUAL_DAYS = 30;

export function NewCampaignScreen(): ReactElement {
  const account = useAccount();
  const today = useToday();
  const [id] = useState(() => account.newId());
  return (
    <CampaignForm
      title="New campaign"
      name="campaign/new"
      action="Creating a campaign"
      initial={{
        title: '',
        body: '',
        imageId: null,
        target: 'all',
        startDate: today,
        endDate: addDays(today, USUAL_DAYS),
      }}
      save={(values) => account.sendNow(commands.addCampaign, id, values)}
    />
  );
}
