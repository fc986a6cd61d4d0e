import { useState } from 'react';
import { shareDocument } from '@/lib/share-document';
import type { Printable } from '@/lib/shared-files';

export interface DocumentSharing {
  share: () => void;
  busy: boolean;
  /** Why the last try failed, whether in making the document or in sharing it. */
  error?: unknown;
}

export function useShareDocument(make: () => Printable | Promise<Printable>): DocumentSharing {
  const [state, setState] = useState<Omit<DocumentSharing, 'share'>>({ busy: false });

  async function share(): Promise<void> {
    setState({ busy: true });
    try {
      await shareDocument(await make());
      setState({ busy: false });
    } catch (error) {
      setState({ busy: false, error });
    }
  }

  return { ...state, share: () => void share() };
}
