export { PrivateEntriesScreen as default } from '@/components/patient/sharing/PrivateEntriesScreen';
