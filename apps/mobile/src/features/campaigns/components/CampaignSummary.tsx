import type { Campaign } from '@crm/domain';
import type { ReactElement } from 'react';
import { AppText, IconLine } from '@/components/ui';
import { StoredImage } from '@/features/photos';
import { formatDayRange } from '@/services/format';

type Props = { campaign: Campaign; bodyLines?: number };

export function CampaignSummary({ campaign, bodyLines }: Props): ReactElement {
  const { title, body, imageId, startDate, endDate } = campaign;
  return (
    <>
      {imageId && <StoredImage id={imageId} label="Campaign image" />}
      <AppText variant="strong">{title}</AppText>
      <AppText variant="detail" numberOfLines={bodyLines}>
        {body}
      </AppText>
      <IconLine icon="calendar-outline" text={formatDayRange(startDate, endDate)} />
    </>
  );
}
