import type { CalendarFile } from '@portal/contract';

const DOWNLOAD_GRACE_MS = 10_000;

/** A browser downloads the file, which any calendar opens. */
export async function addToCalendar({ fileName, text }: CalendarFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/calendar' }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}
