export { Launch as default } from '@/components/frame/Launch';
