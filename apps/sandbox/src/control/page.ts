import { formatDate, formatPhone } from '@portal/contract';
import { listOpenProblems } from '@portal/server/features/support/index';
import html from 'html-template-tag';
import type { Demo } from '../demo';
import type { Faults } from '../faults';
import type { Credentials } from '../national';
import type { Sms } from '../sms-centre';
import { button, type Action } from './button';
import { CHECKS, type Check } from './checks';
import { CONSULTATION_NOW } from './consultation';
import { deskPanel } from './desk-panel';
import { problemsPanel } from './problems-panel';
import { signInUrl, type CheckSetUp } from './scene';

const SHOWN_MESSAGES = 5;
const JUMPS = { '30 minutes': 30, '1 hour': 60, '1 day': 1440, '14 days': 20_160 };
const SYSTEMS = { ehealth: 'National system', bank: 'Bank', sms: 'SMS' } as const;
const STATES = {
  Working: null,
  Down: 'down',
  Slow: 'slow',
  Hangs: 'hang',
  'Loses replies': 'lose_reply',
};
const NATIONAL_STATES = { ...STATES, 'Over quota': 'throttle' };

function personRow(person: Credentials & { name: string }, about: string, url?: string): string {
  const { name, phone, nationalId, birthDate } = person;
  const born = formatDate(birthDate, 'numericDate', 'en');
  // prettier-ignore
  const link = url ? html`<a class="button" href="$${html`${url}`}" target="_blank" aria-label="Sign in as ${name}">Sign in</a>` : '';
  return html`<li class="person">
    <div>
      <strong>${name}</strong>
      <p class="faint">${about}</p>
      <p class="facts">
        <span>${formatPhone(phone)}</span> <span>ID ${nationalId}</span> <span>Born ${born}</span>
      </p>
    </div>
    $${link}
  </li>`;
}

function cast({ patients, doctors, children }: CheckSetUp): string {
  const rows = [
    ...patients.map((patient) => personRow(patient, 'Patient', patient.signInUrl)),
    ...doctors.flatMap((doctor) =>
      doctor.signInUrl ? personRow(doctor, 'Doctor', doctor.signInUrl) : [],
    ),
    ...children.map(({ name }) => html`<li class="person">The child is ${name}.</li>`),
  ];
  return html`<ul class="people ready">
    ${rows}
  </ul>`;
}

function setUpCard(
  id: string,
  check: Check,
  setUp: CheckSetUp | undefined,
  action: Action,
  disc = '',
): string {
  return html`<article class="card" id="${id}" data-live>
    <header>
      $${disc}
      <h3>${check.title}</h3>
      $${button(action)}
    </header>
    <ol>
      ${check.steps.map((step) => html`<li>${step}</li>`)}
    </ol>
    $${setUp ? cast(setUp) : ''}
  </article>`;
}

function checkCard(check: Check, n: string, setUp?: CheckSetUp): string {
  const label = setUp ? 'Set up again' : 'Set up';
  const action = { id: `set-up-${n}`, label, path: `checks/${n}`, spoken: `${label}: check ${n}` };
  return setUpCard(`check-${n}`, check, setUp, action, html`<span class="disc">${n}</span>`);
}

function consultationCard(setUp?: CheckSetUp): string {
  const label = setUp ? 'Start another' : 'Start a consultation';
  const action = { id: 'start-consultation', label, path: 'consultation' };
  return setUpCard('consultation', CONSULTATION_NOW, setUp, action);
}

function demoPeople({ standIns, patientOrigin, doctorOrigin }: Demo): string {
  const { patients, doctors } = standIns.national.demoPeople();
  const patientRows = patients.map((patient) =>
    personRow(patient, patient.about ?? 'Patient', signInUrl(patientOrigin, patient.phone)),
  );
  const [first = '', ...others] = doctors.map((doctor) => {
    const about = doctor.roundTheClock ? 'Doctor; consults online round the clock' : 'Doctor';
    return personRow(doctor, about, signInUrl(doctorOrigin, doctor.phone));
  });
  return html`<div class="card">
    <ul class="people" id="demo-people" data-live>
      ${patientRows} $${first}
    </ul>
    <details>
      <summary>${String(others.length)} more doctors</summary>
      <ul class="people">
        ${others}
      </ul>
    </details>
  </div>`;
}

function inbox(messages: Sms[]): string {
  if (messages.length === 0) return '<p class="faint">No messages yet. Ask the app for a code.</p>';
  const rows = messages.slice(0, SHOWN_MESSAGES).map(
    ({ phone, text, sentAt }) =>
      html`<li>
        <p class="faint">${formatPhone(phone)} · ${formatDate(sentAt, 'time', 'en')}</p>
        <p>${text}</p>
      </li>`,
  );
  return html`<ul class="messages">
    ${rows}
  </ul>`;
}

function clock(): string {
  const jumps = Object.entries(JUMPS).map(([span, minutes]) =>
    button({ id: `jump-${minutes}`, label: `+ ${span}`, path: 'clock', body: { minutes } }),
  );
  return html`<p class="now">${formatDate(new Date(), 'weekdayDateTime', 'en')}</p>
    <p class="faint">Yerevan time. It moves forward only, and runs what falls due on the way.</p>
    <div class="choices">${jumps}</div>`;
}

function faultSwitches(faults: Faults): string {
  const grounded = faults.portal !== null;
  const airplane = button({
    id: 'airplane',
    label: 'Airplane mode',
    path: 'faults',
    body: { portal: grounded ? null : 'down' },
    pressed: grounded,
  });
  const groups = Object.entries(SYSTEMS).map(([system, name]) => {
    const choices = Object.entries(system === 'ehealth' ? NATIONAL_STATES : STATES).map(
      ([label, fault]) =>
        button({
          id: `${system}-${fault}`,
          label,
          path: 'faults',
          body: { [system]: fault },
          pressed: faults[system as keyof Faults] === fault,
          spoken: `${name}: ${label}`,
        }),
    );
    return html`<h3>${name}</h3>
      <div class="choices">${choices}</div>`;
  });
  return html`<div class="choices">$${airplane}</div>
    <p class="faint">${grounded ? 'On: the app cannot' : 'Off: the app can'} reach the portal.</p>
    ${groups}`;
}

function panel(id: string, title: string, content: string): string {
  return html`<section class="card" id="${id}" aria-label="${title}" data-live>
    <h2>${title}</h2>
    $${content}
  </section>`;
}

export async function renderPage(demo: Demo, setUps: Map<Check, CheckSetUp>): Promise<string> {
  const desk = await deskPanel(demo.standIns.national);
  const problems = problemsPanel(await listOpenProblems(demo.portal.context.db));
  const cards = CHECKS.map((check, at) => checkCard(check, String(at + 1), setUps.get(check)));
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Sandbox · National Patient Health</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/sandbox/page.css" />
        <script type="module" src="/sandbox/page.js"></script>
      </head>
      <body>
        <header class="top">
          <h1>Sandbox</h1>
          <p>
            The national system, the bank and the SMS centre behind this demo are stand-ins, and
            every person is invented. Patients open at <b>localhost</b> and doctors at
            <b>127.0.0.1</b>, so one browser can hold both.
          </p>
        </header>
        <main>
          <div class="column">
            <h2>Video call</h2>
            $${consultationCard(setUps.get(CONSULTATION_NOW))}
            <h2>Acceptance checks</h2>
            <p class="faint">
              Set up makes fresh people in the check’s starting state. To look around freely, sign
              in as one of the <a href="#people">demo people</a>.
            </p>
            ${cards}
            <h2 id="people">Demo people</h2>
            $${demoPeople(demo)}
          </div>
          <div class="column side">
            $${panel('sms', 'SMS inbox', inbox(demo.standIns.sms.inbox()))}
            $${panel('clock', 'Clock', clock())}
            $${panel('faults', 'Faults', faultSwitches(demo.standIns.faults))}
            $${panel('desk', 'Clinic desk', desk)}
            $${panel('problems', 'Reported problems', problems)}
          </div>
          <p id="trouble" role="alert"></p>
          <p id="status" role="status"></p>
        </main>
      </body>
    </html>`;
}
