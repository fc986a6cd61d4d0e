import { isSameScope, type Consent, type GrantTerms } from '@portal/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { failureOf, type Failure } from '@/lib/failure';
import { useUpdateConsentMutation } from '@/store/consents';

interface Saving {
  /** Null revokes. */
  save(grant: GrantTerms | null): void;
  busy: boolean;
  failure: Failure | undefined;
  /** The grant that was last sent. */
  sent: GrantTerms | null | undefined;
  /** Somebody else has changed the entry since the sheet opened, and the user has been told. */
  conflicted: boolean;
}

function says(consent: Consent, grant: GrantTerms | null): boolean {
  const { entry, granted, until } = consent;
  if (!grant) return entry !== null && !granted;
  return entry !== null && entry.live && until === grant.until && isSameScope(entry, grant);
}

/** Saves a change of `consent`, which must be kept up to date. */
export function useSaveConsent(consent: Consent, onSaved: (consent: Consent) => void): Saving {
  const [update, { isLoading, error }] = useUpdateConsentMutation();
  const [sent, setSent] = useState<GrantTerms | null>();
  // A grant answers the entry that the sheet opened on, until a conflict has shown the newer one.
  const [openedVersion] = useState(consent.version);
  const [conflicted, setConflicted] = useState(false);

  // After a lost reply, the refetched entry shows that the change was made after all.
  const wentThrough =
    Boolean(error) && sent !== undefined && consent.version > openedVersion && says(consent, sent);
  const finish = useEffectEvent(() => onSaved(consent));
  useEffect(() => {
    if (wentThrough) finish();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is never a dependency
  }, [wentThrough]);

  async function save(grant: GrantTerms | null): Promise<void> {
    setSent(grant);
    const version = conflicted ? consent.version : openedVersion;
    const body = grant ? { ...grant, granted: true, version } : { granted: false };
    const answer = await update({ params: { id: consent.id }, body });
    if (answer.data) onSaved(answer.data);
    else if (failureOf(answer.error)?.code === 'consent_stale') setConflicted(true);
  }

  return {
    save: (grant) => void save(grant),
    busy: isLoading,
    failure: failureOf(error),
    sent,
    conflicted,
  };
}
