export { Devices as default } from '@/components/account/Devices';
