import { managersOnly } from '@/features/directory';
import { DealershipScreen } from '@/features/team';

export default managersOnly(DealershipScreen);
