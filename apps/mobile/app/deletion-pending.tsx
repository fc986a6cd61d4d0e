export { DeletionPending as default } from '@/components/patient/deletion/DeletionPending';
