import { useEffect } from 'react';

const speaker = document.body.appendChild(document.createElement('div'));
speaker.setAttribute('aria-live', 'polite');
speaker.className = 'sr-only';

export function useAnnounce(text: string | null | undefined | false): void {
  useEffect(() => {
    if (!text) return;
    // An attribute, so that the page does not hold the text a second time.
    const line = document.createElement('span');
    line.setAttribute('role', 'img');
    line.setAttribute('aria-label', text);
    speaker.append(line);
    return () => line.remove();
  }, [text]);
}
