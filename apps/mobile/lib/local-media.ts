import { createQueue } from './queue';
import { createSignal, type Signal } from './signal';
import { canCapture, closeTrack, openTrack } from './webrtc';

export type Facing = 'user' | 'environment';
export type DeviceProblem = 'refused' | 'unavailable' | 'insecure';

/** With neither a track nor a problem, the device is closed or still opening. */
export interface Device {
  track?: MediaStreamTrack;
  problem?: DeviceProblem;
}

export interface Devices {
  microphone: Device;
  camera: Device;
}

export interface LocalMedia {
  devices: Signal<Devices>;
  /** Null closes the camera, so that its light goes out. */
  setCamera(facing: Facing | null): void;
  /** Asks again for the devices that had a problem. */
  retry(): void;
  close(): void;
}

/** A face needs little. The rear camera is for showing a rash, which needs detail. */
const PICTURE: Record<Facing, MediaTrackConstraints> = {
  user: { facingMode: 'user', width: 640, height: 480, frameRate: 24 },
  environment: { facingMode: 'environment', width: 1280, height: 720, frameRate: 24 },
};

/** Browsers use the first name, and react-native-webrtc the second. */
const REFUSALS = ['NotAllowedError', 'SecurityError'];

async function open(constraints: MediaStreamConstraints): Promise<Device> {
  if (!canCapture()) return { problem: 'insecure' };
  try {
    return { track: await openTrack(constraints) };
  } catch (error) {
    return { problem: REFUSALS.includes((error as Error).name) ? 'refused' : 'unavailable' };
  }
}

/** Opens the microphone. Each device is asked for by itself, so that one works without the other. */
export function openLocalMedia(): LocalMedia {
  const devices = createSignal<Devices>({ microphone: {}, camera: {} });
  const wanted: Record<keyof Devices, MediaStreamConstraints | null> = {
    microphone: null,
    camera: null,
  };
  // Android's permission dialog sends the app to the background and back, which reopens the camera.
  // Asking again at that point would never end.
  const refused = new Set<keyof Devices>();
  let facing: Facing | null = null;
  // A phone shows one permission dialog at a time.
  const inOrder = createQueue();

  function replace(name: keyof Devices, device: Device): void {
    const { track } = devices.get()[name];
    devices.set({ ...devices.get(), [name]: device });
    if (track) closeTrack(track);
  }

  function want(name: keyof Devices, constraints: MediaStreamConstraints | null): void {
    wanted[name] = constraints;
    replace(name, {});
    if (!constraints) return;
    void inOrder(async () => {
      if (wanted[name] !== constraints) return;
      const device: Device = refused.has(name) ? { problem: 'refused' } : await open(constraints);
      if (device.problem === 'refused') refused.add(name);
      // The user may have left while the permission dialog was up.
      if (wanted[name] !== constraints) return device.track && closeTrack(device.track);
      device.track?.addEventListener('ended', () => replace(name, { problem: 'unavailable' }));
      replace(name, device);
    });
  }

  want('microphone', { audio: true });
  return {
    devices,
    setCamera(chosen) {
      if (chosen === facing) return;
      facing = chosen;
      want('camera', facing && { video: PICTURE[facing] });
    },
    retry() {
      refused.clear();
      for (const name of ['microphone', 'camera'] as const) {
        if (devices.get()[name].problem) want(name, { ...wanted[name] });
      }
    },
    close() {
      want('microphone', null);
      want('camera', null);
    },
  };
}
