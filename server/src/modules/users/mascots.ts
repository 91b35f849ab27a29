export const FREE_MASCOT_IDS = ['pigeon', 'cat', 'sparrow', 'hedgehog'] as const;
const PREMIUM_MASCOT_IDS = ['fox', 'owl', 'squirrel', 'duck'] as const;

export const MASCOT_IDS = [...FREE_MASCOT_IDS, ...PREMIUM_MASCOT_IDS] as const;
export type MascotId = (typeof MASCOT_IDS)[number];

export const DEFAULT_MASCOT_ID: MascotId = 'pigeon';

export function isPremiumMascot(mascotId: MascotId): boolean {
  return PREMIUM_MASCOT_IDS.some((premiumId) => premiumId === mascotId);
}
