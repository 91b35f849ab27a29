import { OperatorError } from '../../common/operator-error.js';
import type { CoreContext } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { EmailSchema } from './user-schemas.js';
import { findUserByEmail } from './user-service.js';

/** Resolves the `<email>` argument of an operator command. */
export async function getUserByEmailArgument(
  context: CoreContext,
  email: string,
): Promise<UserRow> {
  const normalizedEmail = EmailSchema.safeParse(email).data;
  const user = normalizedEmail && (await findUserByEmail(context, normalizedEmail));
  if (!user) {
    throw new OperatorError(`No account has the email ${email}`);
  }
  return user;
}
