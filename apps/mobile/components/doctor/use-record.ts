import { api, type MedicalRecord } from '@portal/contract';
import { useCallback, useEffect, useState } from 'react';
import { failureOf, type Failure } from '@/lib/failure';
import { useLanguage } from '@/lib/i18n';
import { lastUpdate } from '@/lib/live';
import { callSignedIn } from '@/lib/sign-in';

type Reading =
  | { status: 'loading' }
  | { status: 'shown'; record: MedicalRecord }
  | { status: 'failed'; failure: Failure };

/**
 * A visit's record, held by the calling component alone and never by the store. Whatever may have
 * ended access drops it first and asks afterwards, so a slow answer cannot keep it on the screen.
 */
export function useRecord(visitId: string): Reading & { reload: () => void } {
  const language = useLanguage();
  const [round, setRound] = useState(0);
  const [answer, setAnswer] = useState<Reading>({ status: 'loading' });
  const reload = useCallback(() => setRound((count) => count + 1), []);

  useEffect(() => {
    let current = true;
    let expiry: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = lastUpdate.subscribe(() => {
      const update = lastUpdate.get();
      if (update?.kind === 'record' && update.id === visitId) reload();
    });
    callSignedIn(api.getRecord, { params: { id: visitId } }).then(
      ({ validForMs, ...record }) => {
        if (!current) return;
        setAnswer({ status: 'shown', record });
        expiry = setTimeout(reload, validForMs);
      },
      (error: Failure) => current && setAnswer({ status: 'failed', failure: failureOf(error) }),
    );
    return () => {
      current = false;
      unsubscribe();
      clearTimeout(expiry);
      setAnswer({ status: 'loading' });
    };
  }, [visitId, language, round, reload]);

  return { ...answer, reload };
}
