import { managersOnly } from '@/features/directory';
import { EditCampaignScreen } from '@/features/campaigns';

export default managersOnly(EditCampaignScreen);
