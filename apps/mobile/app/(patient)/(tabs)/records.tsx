export { RecordsScreen as default } from '@/components/patient/records/RecordsScreen';
