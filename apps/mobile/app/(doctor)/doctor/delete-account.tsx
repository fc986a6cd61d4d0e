export { DeleteAccount as default } from '@/components/patient/deletion/DeleteAccount';
