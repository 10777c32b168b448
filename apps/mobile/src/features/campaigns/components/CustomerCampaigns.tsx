import { campaignApplies, type Campaign, type Customer } from '@crm/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Card, NothingYet, Section } from '@/components/ui';
import { useIsManager, useRecordsWhere, useToday } from '@/store';
import { CampaignSummary } from './CampaignSummary';
import { LastShare } from './LastShare';
import { ShareSheet } from './ShareSheet';

type Props = { customer: Customer };

/** The campaigns running today for this kind of shop, each ready to share. */
export function CustomerCampaigns({ customer }: Props): ReactElement {
  const today = useToday();
  const isManager = useIsManager();
  const campaigns = useRecordsWhere('campaigns', (campaign) =>
    campaignApplies(campaign, customer.type, today),
  );
  const [sharing, setSharing] = useState<Campaign | null>(null);
  const add = { label: 'New campaign', onPress: () => router.push('/campaigns/new') };

  return (
    <Section title="Campaigns">
      {[...campaigns]
        .sort((a, b) => a.endDate.localeCompare(b.endDate))
        .map((campaign) => (
          <Card key={campaign.id}>
            <CampaignSummary campaign={campaign} bodyLines={3} />
            <LastShare campaignId={campaign.id} customerId={customer.id} />
            <Button
              variant="secondary"
              icon="share-outline"
              label="Share"
              spokenLabel={`Share ${campaign.title}`}
              onPress={() => setSharing(campaign)}
            />
          </Card>
        ))}
      {campaigns.length === 0 && (
        <NothingYet
          compact
          icon="megaphone-outline"
          title="No active campaigns for this shop"
          action={isManager ? add : undefined}
        />
      )}
      {sharing && (
        <ShareSheet campaign={sharing} customerId={customer.id} onClose={() => setSharing(null)} />
      )}
    </Section>
  );
}
