import html from 'html-template-tag';

export interface Action {
  id: string;
  label: string;
  path: string;
  body?: object;
  pressed?: boolean;
  /** Read out in place of a label that makes sense only beside its heading. */
  spoken?: string;
}

export function button({ id, label, path, body = {}, pressed, spoken = label }: Action): string {
  const state = pressed === undefined ? '' : `aria-pressed="${pressed}"`;
  const sent = JSON.stringify(body);
  // prettier-ignore
  return html`<button type="button" id="${id}" data-path="${path}" data-body="${sent}" aria-label="${spoken}" $${state}>${label}</button>`;
}
