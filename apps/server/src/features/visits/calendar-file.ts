import { dayOf, fullName, type api, type ReplyOf } from '@portal/contract';
import ical from 'ical-generator';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { translatorFor } from '../../platform/language';
import type { Call } from '../../platform/http/route';
import { readersScript } from '../../platform/readers-script';
import { readVisitAs } from './viewer';

/** Calendars show on lock screens and get shared, so the event names no specialty or test. */
export async function readCalendarFile(
  context: Context,
  { caller, params, language }: Call<typeof api.readCalendarFile>,
): Promise<ReplyOf<typeof api.readCalendarFile>> {
  const { visit, doctor, facility, patient } = (await readVisitAs(context, caller, params.id)).view;
  if (visit.status !== 'booked') throw new Refusal('visit_closed');
  const t = translatorFor(language);
  const respell = await readersScript(context.db, language);
  const event = {
    title: t('visits.calendar.title', { doctor: respell(doctor.name) }),
    notes: t('visits.calendar.patient', { name: fullName(patient) }),
    location:
      visit.serviceType === 'consultation'
        ? t('visits.calendar.online')
        : [facility.name, facility.address, facility.city].filter(Boolean).map(respell).join(', '),
    start: visit.start.toISOString(),
    end: visit.end.toISOString(),
  };
  const calendar = ical({ prodId: '//national-patient-health//visits//EN' });
  calendar.createEvent({
    // The same id with a higher sequence replaces the event of a visit that has been moved.
    id: visit.id,
    sequence: Math.ceil(
      (Number(visit.movedAt ?? visit.createdAt) - Number(visit.createdAt)) / 1000,
    ),
    start: event.start,
    end: event.end,
    summary: event.title,
    description: event.notes,
    location: event.location,
  });
  return { fileName: `visit-${dayOf(visit.start)}.ics`, text: calendar.toString(), event };
}
