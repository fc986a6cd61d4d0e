export { voidOrRefundInvoice, refundVisit } from './invoices/refund';
export { eraseCards } from './cards/forget-cards';
export { billingFeature } from './feature';
export { invoiceStatusAt } from './invoices/invoice-state';
export { issueInvoice } from './invoices/issue';
export { moveInvoices, movePayer, returnInvoices } from './merged-payments';
