import type { CampaignPhase } from '@crm/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Page } from '@/components/layout';
import { AppText, FilterPills, LongList, NothingYet, SkeletonRows } from '@/components/ui';
import { OlderRecords } from '@/features/directory';
import { useHistory, useIsManager, useLoaded, usePullToRefresh } from '@/store';
import { CampaignCard } from '../components/CampaignCard';
import { PHASES } from '../constants/labels';
import { useCampaignList } from '../hooks/useCampaignList';

const ADD = { label: 'New campaign', onPress: () => router.push('/campaigns/new') };

export function CampaignsScreen(): ReactElement {
  const refresh = usePullToRefresh();
  const isManager = useIsManager();
  const loaded = useLoaded();
  const campaigns = useCampaignList();
  const [phase, setPhase] = useState<CampaignPhase>('active');
  const older = useHistory('campaigns', phase === 'ended' ? {} : null);

  const shown = campaigns[phase];
  const filters = (Object.keys(PHASES) as CampaignPhase[]).map((value) => ({
    value,
    label: PHASES[value].label,
    count: value === 'ended' ? undefined : campaigns[value].length,
  }));
  const add = isManager ? ADD : undefined;

  const header = (
    <>
      <FilterPills label="Show" options={filters} value={phase} onChange={setPhase} />
      {phase === 'active' && shown.length > 0 && (
        <AppText variant="detail" tone="muted">
          Open a customer to share a campaign with one of its contacts.
        </AppText>
      )}
      <OlderRecords noun="campaigns" fetched={older} />
    </>
  );
  const none = (
    <NothingYet
      icon="megaphone-outline"
      title={PHASES[phase].none}
      hint={
        isManager
          ? 'Write an offer once, and your reps share it with their shops.'
          : 'Your manager creates them, and you share them from a customer.'
      }
      action={add}
    />
  );

  return (
    <Page title="Campaigns" scroll={false} add={add}>
      <LongList
        items={shown}
        keyOf={(campaign) => campaign.id}
        renderItem={(campaign) => <CampaignCard campaign={campaign} phase={phase} />}
        header={header}
        empty={loaded && !older.loading ? none : <SkeletonRows />}
        {...refresh}
      />
    </Page>
  );
}
