import { countDaysBetween, getTournamentPhase } from '@baulkline/domain';

import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../i18n/useTranslation.js';

/** Returns the tournament's `phase`, the days until it starts, and both as `text`. */
export function useCountdown(tournament) {
  const { t } = useTranslation();
  const today = useToday();
  const phase = getTournamentPhase(tournament, today);
  const dayCount = countDaysBetween(today, tournament.startDate);
  const text =
    phase === 'upcoming'
      ? t('tournaments.tags.startsIn', { count: dayCount })
      : t(`tournaments.tags.${phase}`);
  return { phase, dayCount, text };
}
