// Carries out what the state machine decides, with the devices, the connection and the server.
import { SECOND_MS, type CallSignal, type Negotiation, type Role } from '@portal/contract';
import { AppState } from 'react-native';
import { holdCallAudio, setLoudspeaker } from '@/lib/call-audio';
import { createCallService } from '@/lib/call-service';
import { isLiveConnected, lastUpdate } from '@/lib/live';
import { openLocalMedia, type Devices, type Facing } from '@/lib/local-media';
import {
  openConnection,
  type Connection,
  type LinkSample,
  type Tracks,
} from '@/lib/peer-connection';
import { isWeak, SAMPLES_JUDGED } from './link-quality';
import {
  initialCall,
  phaseOf,
  stepCall,
  type CallEffect,
  type CallEvent,
  type CallState,
} from './machine';
import { takeSeat } from './seat';

/** A sign of life, three times within the minute after which presence lapses. */
const HEARTBEAT_MS = 20 * SECOND_MS;
/** For when a live update may not come, or something is about to happen. */
const POLL_MS = 2 * SECOND_MS;

export interface Choices {
  muted: boolean;
  camera: boolean;
  facing: Facing;
  loudspeaker: boolean;
  soundOnly: boolean;
}

/** All that the screens show. */
export interface CallView {
  state: CallState;
  choices: Choices;
  devices: Devices;
  remote: Tracks;
  weak: boolean;
}

export interface CallControls {
  choose(changes: Partial<Choices>): void;
  retryDevices(): void;
  leave(): void;
}

export function initialView(side: Role): CallView {
  return {
    state: initialCall(side),
    choices: { muted: false, camera: true, facing: 'user', loudspeaker: true, soundOnly: false },
    devices: { microphone: {}, camera: {} },
    remote: {},
    weak: false,
  };
}

/** Either side can ask for it, and then neither sends a picture. */
export function isSoundOnly({ choices, state }: CallView): boolean {
  return choices.soundOnly || (state.link !== null && Boolean(state.room?.peer?.signal?.soundOnly));
}

export function startCall(
  visitId: string,
  side: Role,
  onChange: (view: CallView) => void,
): CallControls {
  let view = initialView(side);
  let connection: Connection | undefined;
  let negotiation: Negotiation | null = null;
  let samples: LinkSample[] = [];
  let inBackground = AppState.currentState === 'background';
  let sentSignal = '';

  const media = openLocalMedia();
  const service = createCallService();
  const seat = takeSeat(visitId, {
    readSignal,
    onRoom: (room) => dispatch({ type: 'room', room }),
    onFailure: (failure) => dispatch({ type: 'refused', failure }),
  });

  function readSignal(): CallSignal {
    const { choices, devices, state } = view;
    const withoutPicture = inBackground && choices.camera ? 'paused' : 'off';
    return {
      negotiation,
      muted: choices.muted || Boolean(devices.microphone.problem),
      video: devices.camera.track ? 'on' : withoutPicture,
      soundOnly: choices.soundOnly,
      connected: phaseOf(state) === 'connected',
    };
  }

  /** Brings the devices, the connection and the other side into line with the view. */
  function update(changes: Partial<CallView> = {}): void {
    view = { ...view, ...changes };
    onChange(view);
    if (view.state.ended) return;
    const { choices } = view;
    media.setCamera(choices.camera && !inBackground && !isSoundOnly(view) ? choices.facing : null);
    const [audio, video] = [view.devices.microphone.track, view.devices.camera.track];
    if (audio) audio.enabled = !choices.muted;
    if (audio && !inBackground) service.start();
    connection?.send({ audio, video });
    const signal = JSON.stringify(readSignal());
    if (signal !== sentSignal) seat.sync();
    sentSignal = signal;
  }

  function disconnect(): void {
    connection?.close();
    connection = undefined;
    negotiation = null;
    samples = [];
    view = { ...view, remote: {}, weak: false };
  }

  function perform(effect: CallEffect): void {
    if (effect.type === 'receive') return connection?.receive(effect.negotiation);
    if (effect.type === 'end') return cleanups.forEach((cleanup) => cleanup());
    disconnect();
    if (effect.type === 'disconnect') return;
    const { room, to, round } = effect;
    connection = openConnection(side === 'doctor' ? 'offer' : 'answer', room, {
      onDescription(description) {
        negotiation = { ...description, to, round };
        update();
      },
      onState: (state) => dispatch({ type: 'connection', state }),
      onTracks: (remote) => update({ remote }),
    });
  }

  function dispatch(event: CallEvent): void {
    const [state, effects] = stepCall(view.state, event, Date.now());
    if (state === view.state) return;
    view = { ...view, state };
    effects.forEach(perform);
    update();
  }

  async function measure(measured: Connection): Promise<void> {
    const sample = await measured.sample().catch(() => null);
    if (!sample || measured !== connection) return;
    samples = [...samples, sample].slice(-SAMPLES_JUDGED);
    if (isWeak(samples) !== view.weak) update({ weak: !view.weak });
  }

  function tick(): void {
    dispatch({ type: 'tick' });
    const phase = phaseOf(view.state);
    const isSettled = (phase === 'waiting' || phase === 'connected') && !view.state.failure;
    seat.syncIfOlderThan(isSettled && isLiveConnected() ? HEARTBEAT_MS : POLL_MS);
    if (connection && phase === 'connected') void measure(connection);
  }

  const timer = setInterval(tick, SECOND_MS);
  const appState = AppState.addEventListener('change', (status) => {
    inBackground = status === 'background';
    update();
  });
  const cleanups = [
    () => clearInterval(timer),
    () => appState.remove(),
    media.devices.subscribe(() => update({ devices: media.devices.get() })),
    lastUpdate.subscribe(() => lastUpdate.get()?.id === visitId && seat.sync()),
    holdCallAudio(),
    media.close,
    service.stop,
    seat.leave,
  ];
  update();

  return {
    choose(changes) {
      if (changes.loudspeaker !== undefined) setLoudspeaker(changes.loudspeaker);
      update({ choices: { ...view.choices, ...changes } });
    },
    retryDevices: media.retry,
    leave: () => dispatch({ type: 'leave' }),
  };
}
