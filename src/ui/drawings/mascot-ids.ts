const FREE_MASCOT_IDS = ['pigeon', 'cat', 'sparrow', 'hedgehog'] as const;
export const PREMIUM_MASCOT_IDS = ['fox', 'owl', 'squirrel', 'duck'] as const;
export const MASCOT_IDS = [...FREE_MASCOT_IDS, ...PREMIUM_MASCOT_IDS] as const;

export type MascotId = (typeof MASCOT_IDS)[number];
export type MascotMood = 'happy' | 'sad' | 'sleepy' | 'celebrating';

export function isMascotId(value: unknown): value is MascotId {
  return MASCOT_IDS.some((id) => id === value);
}
