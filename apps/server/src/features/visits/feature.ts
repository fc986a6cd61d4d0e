import { api } from '@portal/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { announceDelay } from './announce-delay';
import { bookVisit } from './book';
import { readCalendarFile } from './calendar-file';
import { cancelOnRequest } from './cancel';
import { chooseCallTaker } from './choose-taker';
import { followClosedRecord } from './closed-record';
import { concludeVisit } from './conclude';
import { followDoctor, followSlot } from './directory-changes';
import { readDoctorDays } from './doctor-days';
import { dueVisits } from './due';
import { listVisits } from './list-visits';
import { moveVisit } from './move';
import { readVisit } from './read-visit';
import { appointmentFeed } from './reporting/appointment-feed';
import { findDeletedAppointments } from './reporting/find-deleted';
import { visitReports } from './reporting/report';
import { visitSms } from './sms';
import { stopWaiting } from './stop-waiting';
import { readBookingTerms } from './terms';

export const visitsFeature: Feature = {
  routes: [
    route(api.readBookingTerms, readBookingTerms),
    route(api.bookVisit, bookVisit),
    route(api.listVisits, listVisits),
    route(api.readVisit, (context, { caller, params }) => readVisit(context, caller, params.id)),
    route(api.readCalendarFile, readCalendarFile),
    route(api.moveVisit, moveVisit),
    route(api.cancelVisit, (context, { caller, params }) =>
      cancelOnRequest(context, caller, params.id),
    ),
    route(api.completeVisit, (context, { caller, params }) =>
      concludeVisit(context, caller, params.id, 'completed'),
    ),
    route(api.markNoShow, (context, { caller, params }) =>
      concludeVisit(context, caller, params.id, 'no_show'),
    ),
    route(api.stopWaiting, stopWaiting),
    route(api.chooseCallTaker, chooseCallTaker),
    route(api.announceDelay, announceDelay),
    route(api.readDoctorDays, (context, { caller, query }) =>
      readDoctorDays(context, caller, query.day),
    ),
  ],
  owed: [dueVisits, visitSms.delivery, visitReports],
  schedules: [appointmentFeed, findDeletedAppointments],
  jobs: {
    'people.recordClosed': followClosedRecord,
    'directory.slotChanged': followSlot,
    'directory.doctorChanged': followDoctor,
  },
};
