import { openJournal } from './journal';

export interface Clock {
  /** Forward only: an earlier moment changes nothing. */
  advanceTo(moment: Date): void;
  uninstall(): void;
}

/** Puts this whole process ahead of real time, since the job queue too reads the global `Date`. */
export function installClock(folder: string | undefined): Clock {
  const journal = openJournal<number>(folder, 'clock');
  const RealDate = Date;
  let aheadMs = journal.past.at(-1) ?? 0;
  const now = (): number => RealDate.now() + aheadMs;

  globalThis.Date = new Proxy(RealDate, {
    construct: (target, given, subclass) =>
      Reflect.construct(target, given.length > 0 ? given : [now()], subclass),
    get: (target, name) => (name === 'now' ? now : Reflect.get(target, name)),
  });

  return {
    advanceTo(moment) {
      aheadMs += Math.max(0, moment.getTime() - now());
      journal.append(aheadMs);
    },
    uninstall() {
      globalThis.Date = RealDate;
    },
  };
}
