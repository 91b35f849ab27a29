const DETOUR_FACTOR = 1.3;
const WALKING_SPEED_M_PER_MIN = 80;

export function computeWalkMin(straightLineDistanceM: number): number {
  return Math.ceil((straightLineDistanceM * DETOUR_FACTOR) / WALKING_SPEED_M_PER_MIN);
}
