export { Inbox as default } from '@/components/patient/inbox/Inbox';
