import { api, fullName, MAX_PAGE_SIZE, type AccessLogEntry } from '@portal/contract';
import { useTranslation } from 'react-i18next';
import { useShareDocument, type DocumentSharing } from '@/components/documents/use-share-document';
import { useProfile } from '@/context/profile';
import { useNow } from '@/lib/clock';
import { useLanguage } from '@/lib/i18n';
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
export function useSaveActivity(): DocumentSharing {
  const { t } = useTranslation();
  const language = useLanguage();
  const madeAt = useNow();
  const { person } = useProfile();
  return useShareDocument(async () => {
    const entries = await readWholeLog(person.id);
    return activityDocument({ patientName: fullName(person), entries, madeAt }, t, language);
  });
}
