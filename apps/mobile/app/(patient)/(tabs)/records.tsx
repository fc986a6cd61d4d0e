import { laterScreen } from '@/components/frame/later-screen';

export default laterScreen('RecordsScreen');
