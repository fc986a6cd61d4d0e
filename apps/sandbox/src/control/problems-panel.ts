import { formatDate } from '@portal/contract';
import type { OpenProblem } from '@portal/server/features/support/index';
import html from 'html-template-tag';
import { button } from './button';

function problemRow({ id, sentAt, visitId, text }: OpenProblem): string {
  const close = (label: string, refund: boolean): string =>
    button({
      id: `close-${id}-${refund}`,
      label,
      path: `problems/${id}/close`,
      body: { refund },
    });
  const about = visitId ? 'About a visit' : 'About the access log';
  return html`<li>
    <p class="faint">${about} · ${formatDate(sentAt, 'dayMonthTime', 'en')}</p>
    <p>${text ?? 'Its text was erased with the account.'}</p>
    <div class="choices">
      $${close('Close', false)} $${visitId ? close('Close with a refund', true) : ''}
    </div>
  </li>`;
}

/** What an operator would see and do with the `support` command. */
export function problemsPanel(problems: OpenProblem[]): string {
  if (problems.length === 0) {
    return '<p class="faint">None is open. A patient can report one on the page of a visit that is over.</p>';
  }
  return html`<ul class="messages">
    ${problems.map(problemRow)}
  </ul>`;
}
