export { closeInvoiceOfCancelledVisit } from './cancel';
export { eraseCards } from './cards';
export { billingFeature } from './feature';
export { invoiceStatusAt } from './invoice-state';
export { issueInvoice } from './issue';
