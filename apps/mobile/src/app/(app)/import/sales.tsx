import { managersOnly } from '@/features/directory';
import { ImportScreen } from '@/features/imports';

export default managersOnly(() => <ImportScreen kind="sales" />);
