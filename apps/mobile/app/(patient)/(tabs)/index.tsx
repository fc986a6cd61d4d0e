export { Home as default } from '@/components/patient/home/Home';
