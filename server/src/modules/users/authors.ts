import { type UserRow, users } from '../../db/schema/users.js';
import type { Author } from './user-schemas.js';

export type Profile = Pick<UserRow, 'displayName' | 'mascotId'>;

export const PROFILE_COLUMNS = { displayName: users.displayName, mascotId: users.mascotId };

/** `profile` is absent once the author has deleted their account. */
export function serializeAuthor(profile: Profile | null | undefined, isNamed: boolean): Author {
  if (!profile) {
    return { kind: 'deleted' };
  }
  const { displayName, mascotId } = profile;
  return isNamed ? { kind: 'named', displayName, mascotId } : { kind: 'anonymous' };
}
