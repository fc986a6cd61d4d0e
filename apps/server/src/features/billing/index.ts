export { closeInvoiceOfCancelledVisit } from './invoices/cancel';
export { eraseCards } from './cards/saved-cards';
export { billingFeature } from './feature';
export { invoiceStatusAt } from './invoices/invoice-state';
export { issueInvoice } from './invoices/issue';
