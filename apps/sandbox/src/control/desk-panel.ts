import { formatHumanName } from '@medplum/core';
import type { Appointment, Patient, Practitioner, Slot } from '@medplum/fhirtypes';
import { formatDate } from '@portal/contract';
import { idIn } from '@portal/server/gateways/ehealth/elements';
import { readAppointment } from '@portal/server/gateways/ehealth/reporting/appointments';
import html from 'html-template-tag';
import type { NationalSystem } from '../national';
import { button } from './button';

const SHOWN_SLOTS = 4;
const SHOWN_BOOKINGS = 5;

async function nameOf(
  national: NationalSystem,
  type: 'Patient' | 'Practitioner',
  id?: string | null,
): Promise<string | undefined> {
  const [person] = id ? await national.search<Patient | Practitioner>(`${type}?_id=${id}`) : [];
  return person?.name?.[0] && formatHumanName(person.name[0]);
}

async function freeTimes(national: NationalSystem): Promise<string> {
  const doctor = national.demoPeople().doctors.find(({ roundTheClock }) => roundTheClock);
  if (!doctor) return '';
  const coming = `start=gt${new Date().toISOString()}&_sort=start&_count=${SHOWN_SLOTS}`;
  const slots = await national.search<Slot>(
    `Slot?schedule=Schedule/${doctor.doctorId}&status=free&${coming}`,
  );
  const choices = slots.map(({ id, start }) => {
    const label = formatDate(start, 'time', 'en');
    return button({
      id: `desk-book-${id}`,
      label,
      path: 'desk/book',
      body: { slotId: id },
      spoken: `Book ${label} at the desk`,
    });
  });
  return html`<h3>Book ${doctor.name}</h3>
    <p class="faint">
      The portal learns of it within a minute. Book the same time in the app before then to lose the
      race.
    </p>
    <div class="choices">${choices}</div>`;
}

async function bookingRow(
  national: NationalSystem,
  appointment: Appointment & { id: string },
): Promise<string> {
  const { id, slotIds, personId, doctorIds, start } = readAppointment(
    { localIdIn: idIn },
    appointment,
  );
  const patient = (await nameOf(national, 'Patient', personId)) ?? 'A patient at the desk';
  const doctor = await nameOf(national, 'Practitioner', doctorIds[0]);
  const facts = [start && formatDate(start, 'weekdayDateTime', 'en'), doctor]
    .filter(Boolean)
    .join(' · ');
  const cancel = button({
    id: `desk-cancel-${id}`,
    label: 'Cancel',
    path: 'desk/cancel',
    body: { slotId: slotIds[0] },
    spoken: `Cancel the booking of ${patient}`,
  });
  const refuse = button({
    id: `desk-refuse-${id}`,
    label: 'Refuse consent',
    path: 'desk/refuse-consent',
    body: { personId, doctorId: doctorIds[0] },
    spoken: `${patient} refuses consent to this doctor`,
  });
  return html`<li>
    <strong>${patient}</strong>
    <p class="faint">${facts}</p>
    <div class="choices">$${cancel} $${personId ? refuse : ''}</div>
  </li>`;
}

/** The clinic's own system, which writes to the national system behind the portal's back. */
export async function deskPanel(national: NationalSystem): Promise<string> {
  const latest = await national.search<Appointment>(
    `Appointment?status=booked&_sort=-_lastUpdated&_count=${SHOWN_BOOKINGS}`,
  );
  const rows = await Promise.all(latest.map((appointment) => bookingRow(national, appointment)));
  const bookings =
    rows.length > 0
      ? html`<ul class="messages">
          ${rows}
        </ul>`
      : '<p class="faint">None yet.</p>';
  return html`$${await freeTimes(national)}
    <h3>Latest bookings</h3>
    $${bookings}`;
}
