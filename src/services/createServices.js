import { createAccountRepository } from './createAccountRepository.js';
import { createAiReportRepository } from './createAiReportRepository.js';
import { createAuthService } from './createAuthService.js';
import { createCallables } from './createCallables.js';
import { createCoachRepository } from './createCoachRepository.js';
import { createListingRepository } from './createListingRepository.js';
import { createPlanRepository } from './createPlanRepository.js';
import { createProfileRepository } from './createProfileRepository.js';
import { createSyncRemote } from './createSyncRemote.js';
import { createTournamentRepository } from './createTournamentRepository.js';

/** Builds what `useServices` returns, from Firebase and the entry point's device adapters. */
export function createServices({ firebase, ...device }) {
  const { auth, firestore, functions } = firebase;
  return {
    ...device,
    auth: createAuthService({ auth, storage: device.storage }),
    callables: createCallables(functions),
    syncRemote: createSyncRemote(firestore),
    profileRepository: createProfileRepository(firestore),
    planRepository: createPlanRepository(firestore),
    coachRepository: createCoachRepository(firestore),
    tournamentRepository: createTournamentRepository(firestore),
    listingRepository: createListingRepository(firestore),
    accountRepository: createAccountRepository(firestore),
    aiReportRepository: createAiReportRepository(firestore),
  };
}
