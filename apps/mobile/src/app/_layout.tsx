import '../../global.css';

export { WholeApp as default } from '@/features/frame';
