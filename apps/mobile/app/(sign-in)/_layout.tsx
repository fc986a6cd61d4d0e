export { PlainStack as default } from '@/components/frame/PlainStack';
