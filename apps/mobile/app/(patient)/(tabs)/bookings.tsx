export { Bookings as default } from '@/components/patient/visits/Bookings';
