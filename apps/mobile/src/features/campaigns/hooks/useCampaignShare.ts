import { campaignMessage, commands, type Campaign, type Contact } from '@crm/domain';
import { useState } from 'react';
import { explain } from '@/services/api';
import { shareText } from '@/services/share';
import { showToast } from '@/services/toast';
import { useAccount, useDealership, useMe } from '@/store';

interface CampaignShare {
  messageFor(contact: Contact): string;
  /** Opens the system sheet, and logs the send unless the sheet was dismissed. */
  share(contact: Contact): Promise<void>;
  sharing: boolean;
  failure: string | null;
}

export function useCampaignShare(campaign: Campaign, onShared: () => void): CampaignShare {
  const account = useAccount();
  const sender = useMe();
  const dealership = useDealership();
  const [sharing, setSharing] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  const messageFor = (contact: Contact): string =>
    campaignMessage(campaign, { contact, sender, dealership });

  const share = async (contact: Contact): Promise<void> => {
    setSharing(true);
    setFailure(null);
    try {
      const result = await shareText(campaign.title, messageFor(contact));
      if (result === 'dismissed') return;
      const send = { campaignId: campaign.id, contactId: contact.id, sentAt: account.now() };
      void account.submit(commands.logCampaignSend, account.newId(), send);
      onShared();
      showToast(
        result === 'copied'
          ? `Text copied. Paste it into a message to ${contact.name}.`
          : `Shared with ${contact.name}`,
      );
    } catch (error) {
      setFailure(explain(error));
    } finally {
      setSharing(false);
    }
  };

  return { messageFor, share, sharing, failure };
}
