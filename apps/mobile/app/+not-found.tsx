export { ToFirstScreen as default } from '@/components/frame/AreaGuard';
