import { managersOnly } from '@/features/directory';
import { MemberScreen } from '@/features/team';

export default managersOnly(MemberScreen);
