export { DoctorDay as default } from '@/components/doctor/DoctorDay';
