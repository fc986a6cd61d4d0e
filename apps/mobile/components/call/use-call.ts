import type { Role } from '@portal/contract';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { phaseOf, type Phase } from './machine';
import { initialView, startCall, type CallControls, type CallView } from './start-call';

export interface Call extends CallView, Omit<CallControls, 'leave'> {
  phase: Phase;
  /** Enters anew, after the call has ended. */
  rejoin(): void;
}

/** A browser may refuse the lock, which costs only the screen staying lit. */
function keepAwake(): () => void {
  const held = activateKeepAwakeAsync('call');
  held.catch(() => undefined);
  return () => void held.then(() => deactivateKeepAwake('call')).catch(() => undefined);
}

/** Holds a seat in the visit's room while the screen is in view, so no hidden screen has the camera. */
export function useCall(visitId: string, side: Role, isWanted = true): Call {
  const [view, setView] = useState(() => initialView(side));
  const controls = useRef<CallControls>(undefined);

  const join = useCallback(() => {
    controls.current?.leave();
    controls.current = startCall(visitId, side, setView);
  }, [visitId, side]);

  useFocusEffect(
    useCallback(() => {
      if (!isWanted) return;
      join();
      const letSleep = keepAwake();
      return () => {
        controls.current?.leave();
        letSleep();
      };
    }, [join, isWanted]),
  );

  return {
    ...view,
    phase: phaseOf(view.state),
    choose: (changes) => controls.current?.choose(changes),
    retryDevices: () => controls.current?.retryDevices(),
    rejoin: join,
  };
}
