export { EarlierVisits as default } from '@/components/doctor/EarlierVisits';
