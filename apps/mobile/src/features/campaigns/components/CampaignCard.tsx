import type { Campaign, CampaignPhase } from '@crm/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Box, Card, IconLine, StatusPill } from '@/components/ui';
import { useIsManager } from '@/store';
import { PHASES, TARGET_LABELS } from '../constants/labels';
import { useSendCount } from '../hooks/useSendCount';
import { CampaignSummary } from './CampaignSummary';

type Props = { campaign: Campaign; phase: CampaignPhase };

export function CampaignCard({ campaign, phase }: Props): ReactElement {
  const isManager = useIsManager();
  const sendCount = useSendCount(campaign.id, phase);
  return (
    <Card onPress={isManager ? () => router.push(`/campaigns/${campaign.id}`) : undefined}>
      <Box className="flex-row flex-wrap gap-2">
        <StatusPill label={PHASES[phase].label} tone={PHASES[phase].tone} />
        <StatusPill label={TARGET_LABELS[campaign.target]} tone="grey" />
      </Box>
      <CampaignSummary campaign={campaign} bodyLines={isManager ? 3 : undefined} />
      <IconLine icon="share-outline" text={sendCount} />
    </Card>
  );
}
