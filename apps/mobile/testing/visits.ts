import type { VisitDetail } from '@portal/contract';
import { anahit, doctorMe, NOW } from './people';

/** A free online consultation tomorrow at 15:00, as its patient sees it. */
export const consultation: VisitDetail = {
  id: 'visit-1',
  personId: anahit.id,
  slotId: 'slot-1',
  doctorId: 'doctor-aram',
  serviceType: 'consultation',
  service: null,
  status: 'booked',
  cancelReason: null,
  start: '2027-01-07T11:00:00.000Z',
  end: '2027-01-07T11:30:00.000Z',
  priceAmd: 0,
  invoiceId: null,
  complaintId: null,
  createdAt: NOW,
  patient: { name: 'Anahit Sargsyan', age: 41, sex: 'female' },
  doctor: doctorMe.doctor!,
  facility: {
    id: 'facility-heart',
    name: 'Heart Centre',
    city: 'Yerevan',
    address: '2 Example Street',
  },
  invoice: null,
  payBy: null,
  blocked: false,
  canCancel: true,
  cancelUntil: '2027-01-07T09:00:00.000Z',
  reminders: [],
  doctorActions: null,
  callNumber: '+37491234567',
  access: { allowed: true, reason: 'visit', lastDay: '2027-01-08' },
  canDescribeComplaint: true,
};
