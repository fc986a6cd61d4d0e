import { useEffect } from 'react';
import { useSession } from '@/context/session';
import { useOnline } from '@/lib/connection';
import { useLanguage } from '@/lib/i18n';
import { useUpdateMeMutation } from '@/store/me';

/** Tells the server which language to write text messages in. */
export function SaveLanguage(): null {
  const session = useSession();
  const userId = 'me' in session ? session.me.id : null;
  // The server heeds a device only once it is identified, so the language is sent again then.
  const { status } = session;
  const language = useLanguage();
  const isOnline = useOnline();
  const [updateMe] = useUpdateMeMutation();
  useEffect(() => {
    if (userId && isOnline) void updateMe({ body: { language } });
  }, [userId, status, isOnline, language, updateMe]);
  return null;
}
