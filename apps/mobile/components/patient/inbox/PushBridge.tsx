import { after, formatDate, screens } from '@portal/contract';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useProfile } from '@/context/profile';
import { useMe, useSession } from '@/context/session';
import { serverNow } from '@/lib/clock';
import { useLanguage } from '@/lib/i18n';
import { pushGateway } from '@/lib/push-gateway';
import type { PushMessage } from '@/lib/push-types';
import { createSignal, useSignal } from '@/lib/signal';
import { refetchTags } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { useUpdateMeMutation } from '@/store/me';
import { upcomingOf, useUpcomingVisitsQuery } from '@/store/visits';
import { useOpenTarget } from './open-target';

/** Undefined until the device has answered, and null when it refuses. */
export const pushToken = createSignal<string | null | undefined>(undefined);

/** The words can show on a lock screen, so they name no person, doctor or service. */
function Mirror({ personId }: { personId: string }): null {
  const { t } = useTranslation();
  const language = useLanguage();
  const visits = useUpcomingVisitsQuery(upcomingOf(personId)).currentData?.items;
  useEffect(() => {
    if (!visits) return;
    const deviceLeadMs = Date.now() - serverNow().getTime();
    const reminders = visits.flatMap(({ id, start, reminders: moments }) =>
      moments.map((moment) => ({
        at: after(moment, deviceLeadMs),
        title: t('inbox.push.title'),
        body: t('inbox.push.body', { when: formatDate(start, 'dayMonthTime', language) }),
        targetRoute: screens.visit(id),
        personId,
      })),
    );
    void pushGateway.mirror(
      personId,
      reminders.filter(({ at }) => at > new Date()),
    );
  }, [visits, personId, language, t]);
  return null;
}

/** Registers a patient's device, mirrors the reminders of everyone they act for, and opens taps. */
export function PushBridge(): ReactElement[] {
  const dispatch = useAppDispatch();
  const openTarget = useOpenTarget();
  const [updateMe] = useUpdateMeMutation();
  const [token, savedToken] = [useSignal(pushToken), useMe().pushToken];
  const { profiles } = useProfile();

  useEffect(() => {
    const register = (): void =>
      void pushGateway.register().then(pushToken.set, () => pushToken.set(null));
    register();
    // The user may be back from the phone's settings.
    return AppState.addEventListener('change', (state) => state === 'active' && register()).remove;
  }, []);
  useEffect(() => {
    if (token && token !== savedToken) void updateMe({ body: { pushToken: token } });
  }, [token, savedToken, updateMe]);
  useEffect(() => void pushGateway.keepOnly(profiles.map(({ person }) => person.id)), [profiles]);

  const onMessage = useEffectEvent((message: PushMessage) => {
    dispatch(refetchTags(['notification']));
    if (message.opened) openTarget(message);
  });
  // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is never a dependency
  useEffect(() => pushGateway.onMessage((message) => onMessage(message)), []);

  return token ? profiles.map(({ person }) => <Mirror key={person.id} personId={person.id} />) : [];
}

/** Goes by the session, not by unmounting, which also happens when Android closes the app. */
export function DropRemindersAtSignOut(): null {
  const { status } = useSession();
  const hasNoPatient = !['patient', 'starting', 'unreachable'].includes(status);
  useEffect(() => {
    if (hasNoPatient) void pushGateway.keepOnly([]);
  }, [hasNoPatient]);
  return null;
}
