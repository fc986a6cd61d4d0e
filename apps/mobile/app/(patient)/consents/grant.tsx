export { GrantScreen as default } from '@/components/patient/consents/GrantScreen';
