export { ConsentsScreen as default } from '@/components/patient/consents/ConsentsScreen';
