/**
 * Tells a phone whose sign-in has ended whether the account still exists. Firebase Authentication
 * gives that phone the same error for a deleted user as for a revoked token.
 */
export async function checkAccount({ input }, { auth }) {
  const { users } = await auth.getUsers([{ uid: input.userId }]);
  return { isDeleted: users.length === 0 };
}
