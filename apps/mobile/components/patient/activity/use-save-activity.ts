import { api, fullName, MAX_PAGE_SIZE, type AccessLogEntry } from '@portal/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/profile';
import { useNow } from '@/lib/clock';
import { useLanguage } from '@/lib/i18n';
import { shareDocument } from '@/lib/share-document';
import { callSignedIn } from '@/lib/sign-in';
import { activityDocument } from './activity-document';

async function readWholeLog(personId: string): Promise<AccessLogEntry[]> {
  const entries: AccessLogEntry[] = [];
  let cursor: string | undefined;
  do {
    const query = { personId, cursor, limit: MAX_PAGE_SIZE };
    const page = await callSignedIn(api.listAccessLog, { query });
    entries.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return entries;
}

/** Shares the whole log as a PDF, whatever part of it the screen has loaded. */
export function useSaveActivity(): { save: () => void; busy: boolean; error: unknown } {
  const { t } = useTranslation();
  const language = useLanguage();
  const madeAt = useNow();
  const { person } = useProfile();
  const [state, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false });

  async function share(): Promise<void> {
    const entries = await readWholeLog(person.id);
    await shareDocument(
      activityDocument({ patientName: fullName(person), entries, madeAt }, t, language),
    );
  }

  function save(): void {
    setState({ busy: true });
    share().then(
      () => setState({ busy: false }),
      (error: unknown) => setState({ busy: false, error }),
    );
  }

  return { save, busy: state.busy, error: state.error };
}
