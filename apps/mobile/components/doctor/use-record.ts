import { api, SECOND_MS, type MedicalRecord } from '@portal/contract';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { failureOf, type Failure } from '@/lib/failure';
import { useLanguage } from '@/lib/i18n';
import { lastUpdate, useLiveConnected } from '@/lib/live';
import { callSignedIn } from '@/lib/sign-in';

const CHECK_WITHOUT_SOCKET_MS = 3 * SECOND_MS;
/** Catches what no live update announces, such as the end of the doctor's post. */
const CHECK_WITH_SOCKET_MS = 30 * SECOND_MS;

type Answer =
  | { status: 'shown'; record: MedicalRecord; validForMs: number }
  | { status: 'refused' }
  | { status: 'failed'; failure: Failure };

/** `revision` is what the server's check gave just before the answer. */
type Reading = { status: 'loading' } | (Answer & { revision?: string });

/** A closed record is asked for only if `triesClosed`, since each refusal is a line in the patient's log. */
async function readRecord(id: string, triesClosed: boolean): Promise<Reading> {
  let revision: string | undefined;
  try {
    const check = await callSignedIn(api.checkRecord, { params: { id } });
    revision = check.revision;
    if (!check.open && !triesClosed) return { status: 'refused', revision };
    const { validForMs, ...record } = await callSignedIn(api.getRecord, { params: { id } });
    return { status: 'shown', record, validForMs, revision };
  } catch (error) {
    const failure = failureOf(error as Failure);
    return failure.code === 'no_access'
      ? { status: 'refused', revision }
      : { status: 'failed', failure, revision };
  }
}

/**
 * A visit's record, held by the calling component alone and never by the store. Whatever may have
 * narrowed access drops it first and asks afterwards, so a slow answer cannot keep it on the screen.
 * `isAttempt` is called before each read, and says whether the doctor is trying to open the record.
 */
export function useRecord(
  visitId: string,
  isAttempt: () => boolean,
): Reading & { reload: () => void } {
  const language = useLanguage();
  const [round, setRound] = useState(0);
  const [reading, setReading] = useState<Reading>({ status: 'loading' });
  const reload = useCallback(() => setRound((count) => count + 1), []);
  const triesClosed = useEffectEvent(isAttempt);

  useEffect(() => {
    let current = true;
    let expiry: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = lastUpdate.subscribe(() => {
      const update = lastUpdate.get();
      if (update?.kind === 'record' && update.id === visitId) reload();
    });
    void readRecord(visitId, triesClosed()).then((answer) => {
      if (!current) return;
      setReading(answer);
      if (answer.status === 'shown') expiry = setTimeout(reload, answer.validForMs);
    });
    return () => {
      current = false;
      unsubscribe();
      clearTimeout(expiry);
      setReading({ status: 'loading' });
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is never a dependency
  }, [visitId, language, round, reload]);

  useChecks(visitId, reading, reload);
  return { ...reading, reload };
}

/** Asks now and then whether a reading still holds. One that cannot be confirmed is dropped. */
function useChecks(id: string, reading: Reading, reload: () => void): void {
  const isLive = useLiveConnected();

  useEffect(() => {
    if (reading.status === 'loading') return;
    let current = true;
    async function check(revision: string | undefined): Promise<void> {
      const latest = await callSignedIn(api.checkRecord, { params: { id } }).catch(() => undefined);
      if (current && latest?.revision !== revision) reload();
    }
    // An update may have been missed while the socket was connecting or going down.
    void check(reading.revision);
    const everyMs = isLive ? CHECK_WITH_SOCKET_MS : CHECK_WITHOUT_SOCKET_MS;
    const timer = setInterval(() => void check(reading.revision), everyMs);
    return () => {
      current = false;
      clearInterval(timer);
    };
  }, [id, reading, isLive, reload]);
}
