import { countDaysBetween, getTournamentPhase, isTournamentActive } from '@baulkline/domain';

import { runWithAiUsage } from '../ai/aiUsage.js';
import { createModelFailure } from '../ai/createModelFailure.js';
import { fetchConsentingProfile } from '../ai/fetchConsentingProfile.js';
import { createHttpsError } from '../defineCallable.js';
import { getLocalDate } from '../localTime.js';

import { fetchRecentBests } from './fetchRecentBests.js';

// The limit of `tournamentPreparations.pepTalk` in firestore.rules.
const MAX_PEP_TALK_LENGTH = 4000;

async function fetchActiveSavedTournament(firestore, { userId, tournamentId, today }) {
  const [saved, listing] = await firestore.getAll(
    firestore.doc(`savedTournaments/${userId}_${tournamentId}`),
    firestore.doc(`tournaments/${tournamentId}`),
  );
  if (!saved.exists || saved.get('isDeleted')) {
    const message = `tournamentId ${tournamentId} is not saved`;
    throw createHttpsError('failed-precondition', 'tournament-not-saved', message);
  }
  // The saved copy can be out of date. A draft is private to its editor, so it is never read.
  const isListingPublic = listing.exists && listing.get('status') !== 'draft';
  const tournament = isListingPublic ? listing.data() : saved.get('tournament');
  if (!isTournamentActive(tournament, today)) {
    const phase = getTournamentPhase(tournament, today);
    const reason = phase === 'finished' ? 'tournament-finished' : 'tournament-withdrawn';
    throw createHttpsError(
      'failed-precondition',
      reason,
      `tournamentId ${tournamentId} is ${phase}`,
    );
  }
  const { name, city, venue, format, level, startDate } = tournament;
  return { name, city, venue, format, level, daysUntilStart: countDaysBetween(today, startDate) };
}

async function fetchLastCheckIn(firestore, { userId, today }) {
  // A tombstone has no createdAt, so this query skips it.
  const { docs } = await firestore
    .collection('checkIns')
    .where('userId', '==', userId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .get();
  if (docs.length === 0) {
    return null;
  }
  const { score, mood, note, date } = docs[0].data();
  return { score, mood, note, daysAgo: Math.max(0, countDaysBetween(date, today)) };
}

async function requestPepTalk(model, request) {
  const text = (await model.writePepTalk(request)).trim();
  if (text.length === 0 || text.length > MAX_PEP_TALK_LENGTH) {
    const message = `text length must be from 1 to ${MAX_PEP_TALK_LENGTH}, received ${text.length}`;
    throw createModelFailure(message);
  }
  return { text };
}

export async function generatePepTalk({ userId, input }, dependencies) {
  const { firestore, model, getNowMs } = dependencies;
  const { tournamentId, language, timeZone } = input;
  const today = getLocalDate(getNowMs(), timeZone);
  const { level } = await fetchConsentingProfile(firestore, userId);
  const [tournament, recentBests, lastCheckIn] = await Promise.all([
    fetchActiveSavedTournament(firestore, { userId, tournamentId, today }),
    fetchRecentBests(firestore, { userId, today }),
    fetchLastCheckIn(firestore, { userId, today }),
  ]);
  return runWithAiUsage({ userId, counter: 'pepTalkCount', timeZone }, dependencies, () =>
    requestPepTalk(model, { language, level, tournament, recentBests, lastCheckIn }),
  );
}
