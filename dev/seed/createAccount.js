import { createProfile, getToday } from '@baulkline/domain';

import { createAuthUser, writeRecords } from '../emulatorAdmin.js';

const DEFAULT_PROFILE = {
  displayName: 'Club Player',
  level: 'club',
  city: 'Łódź',
  country: 'PL',
  weeklyHours: 4,
};

/**
 * Creates a user in the emulators and returns `{ userId, email, password }`.
 * - `profile` overrides fields of a club player in Łódź who has given AI consent; null creates none.
 * - `createRecords({ userId, today })` returns synced records by collection. A plan with the
 *   status "active" becomes the profile's active plan.
 */
export async function createAccount({
  email,
  password,
  isEmailVerified,
  profile = {},
  createRecords = () => ({}),
}) {
  const userId = await createAuthUser({ email, password, isEmailVerified });
  if (profile) {
    const records = createRecords({ userId, today: getToday() });
    const activePlanId = records.plans?.find(({ status }) => status === 'active')?.id ?? null;
    const profiles = [
      {
        ...createProfile(userId, DEFAULT_PROFILE),
        aiConsentAt: Date.now(),
        activePlanId,
        ...profile,
      },
    ];
    await writeRecords(userId, { ...records, profiles });
  }
  return { userId, email, password };
}
