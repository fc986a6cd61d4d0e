import { SECOND_MS } from '@portal/contract';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSession } from '@/context/session';
import { useOnline, online } from '@/lib/connection';
import { i18n } from '@/lib/i18n';
import { listenLive, useLiveConnected } from '@/lib/live';
import { reportSignOut } from '@/lib/sign-in';
import { allTags, liveTags, refetchTags } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

const POLL_MS = 10 * SECOND_MS;

/** Refetches what is on screen after a live update, a reconnection or a return to the app. */
export function KeepFresh(): null {
  const dispatch = useAppDispatch();
  const session = useSession();
  const isOnline = useOnline();
  const isLive = useLiveConnected();
  const [inForeground, setInForeground] = useState(AppState.currentState !== 'background');

  // A socket's rooms are fixed when it connects, so a change of people needs a new one.
  const audience =
    'me' in session &&
    [
      session.me.id,
      session.me.personId,
      ...session.me.associations.map((it) => it.person.id),
    ].join();

  useEffect(() => {
    if (!audience || !isOnline) return;
    return listenLive({
      onUpdate: ({ kind }) => dispatch(refetchTags([kind])),
      onConnect: () => dispatch(refetchTags(liveTags)),
    });
  }, [audience, isOnline, dispatch]);

  useEffect(() => {
    if (!audience || !isOnline || isLive || !inForeground) return;
    const timer = setInterval(() => dispatch(refetchTags(liveTags)), POLL_MS);
    return () => clearInterval(timer);
  }, [audience, isOnline, isLive, inForeground, dispatch]);

  useEffect(() => {
    function refetchAll(): void {
      if (!online.get()) return;
      dispatch(refetchTags(allTags));
      void reportSignOut();
    }
    void reportSignOut();
    const unsubscribe = online.subscribe(refetchAll);
    const appState = AppState.addEventListener('change', (state) => {
      setInForeground(state !== 'background');
      if (state === 'active') refetchAll();
    });
    return () => {
      unsubscribe();
      appState.remove();
    };
  }, [dispatch]);

  // The server words notices, and spells doctors' and clinics' names, in the language of the request.
  useEffect(() => {
    const reword = (): void => void dispatch(refetchTags(allTags));
    i18n.on('languageChanged', reword);
    return () => i18n.off('languageChanged', reword);
  }, [dispatch]);

  return null;
}
