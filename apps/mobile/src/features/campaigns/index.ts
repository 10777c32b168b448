export { CustomerCampaigns } from './components/CustomerCampaigns';
export { CampaignsScreen } from './screens/CampaignsScreen';
export { EditCampaignScreen } from './screens/EditCampaignScreen';
export { NewCampaignScreen } from './screens/NewCampaignScreen';
