export { CardsPage as default } from '@/components/patient/payments/CardsPage';
