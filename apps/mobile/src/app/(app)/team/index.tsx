import { managersOnly } from '@/features/directory';
import { TeamScreen } from '@/features/team';

export default managersOnly(TeamScreen);
