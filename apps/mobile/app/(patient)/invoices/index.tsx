export { InvoiceList as default } from '@/components/patient/payments/InvoiceList';
