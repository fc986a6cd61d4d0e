import type { NationalSystem } from './types';

export type * from './types';

export async function createNationalSystem(_folder: string | undefined): Promise<NationalSystem> {
  return {
    settings: (origin: string) => ({ baseUrl: origin }),
    api: async () => undefined,
    pages: async () => undefined,
    keepDemoStocked: async () => undefined,
    demoPeople: () => ({ patients: [], doctors: [] }),
  } as unknown as NationalSystem;
}
