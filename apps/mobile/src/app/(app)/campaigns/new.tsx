import { managersOnly } from '@/features/directory';
import { NewCampaignScreen } from '@/features/campaigns';

export default managersOnly(NewCampaignScreen);
