import { calculateTownDistance } from '@baulkline/domain';

import { useTranslation } from '../../i18n/useTranslation.js';
import { useProfile } from '../../sync/useRecords.js';

/** Returns "117 km away", or null for the player's own town and for an unknown one. */
export function useDistanceText(tournament) {
  const { t } = useTranslation();
  const distance = calculateTownDistance(useProfile(), tournament);
  return distance && t(`tournaments.distance.${distance.unit}`, { count: distance.value });
}
