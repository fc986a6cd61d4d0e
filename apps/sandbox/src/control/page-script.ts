/**
 * The server draws the page. This posts what a button carries, and every few seconds swaps in the
 * parts that changed.
 */
export const PAGE_SCRIPT = `
const POLL_MS = 2000;
const drawn = new Map([...document.querySelectorAll('[data-live]')].map((part) => [part.id, part.innerHTML]));
const say = (id, text) => (document.getElementById(id).textContent = text);
let newest = 0;

async function redraw() {
  const request = ++newest;
  const text = await (await fetch('/sandbox')).text();
  if (request !== newest) return;
  const focused = document.activeElement.id;
  for (const part of new DOMParser().parseFromString(text, 'text/html').querySelectorAll('[data-live]')) {
    if (drawn.get(part.id) === part.innerHTML) continue;
    drawn.set(part.id, part.innerHTML);
    document.getElementById(part.id).replaceWith(part);
  }
  if (focused) document.getElementById(focused)?.focus({ preventScroll: true });
}

document.addEventListener('click', async ({ target }) => {
  const button = target.closest('button[data-path]');
  if (!button || button.ariaDisabled) return;
  button.ariaDisabled = 'true';
  say('trouble', '');
  try {
    const response = await fetch('/sandbox/' + button.dataset.path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: button.dataset.body,
    });
    if (response.ok) say('status', 'Done. ' + button.ariaLabel);
    else say('trouble', (await response.json()).message);
    await redraw();
  } catch {
    say('trouble', 'The demo is not answering. Start it again, then reload this page.');
  }
  button.ariaDisabled = null;
});

setInterval(() => document.hidden || redraw().catch(() => undefined), POLL_MS);
`;
