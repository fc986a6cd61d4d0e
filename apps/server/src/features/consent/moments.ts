type Maybe = Date | null | undefined;

function pick(choose: (...times: number[]) => number, moments: Maybe[]): Date | null {
  const times = moments.flatMap((moment) => moment?.getTime() ?? []);
  return times.length > 0 ? new Date(choose(...times)) : null;
}

/** Of the moments that are given; null if none is. */
export function earliest(moments: Maybe[]): Date | null {
  return pick(Math.min, moments);
}

/** Of the moments that are given; null if none is. */
export function latest(moments: Maybe[]): Date | null {
  return pick(Math.max, moments);
}
