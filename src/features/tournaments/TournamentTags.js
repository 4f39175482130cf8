import { getTournamentPhase } from '@baulkline/domain';

import { Row } from '../../components/Layout.js';
import { Tag } from '../../components/Tag.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../i18n/useTranslation.js';

const LEVEL_COLORS = { beginner: 'success', club: 'success', advanced: 'warning', open: 'accent' };
const PHASE_COLORS = { withdrawn: 'danger', finished: 'textSecondary', inProgress: 'warning' };

/** The level, then what is unusual about the tournament, then `children`. */
export function TournamentTags({ tournament, isMoved, children }) {
  const { t } = useTranslation();
  const phase = getTournamentPhase(tournament, useToday());
  return (
    <Row gap="xs" shouldWrap>
      <Tag label={t(`common.levels.${tournament.level}`)} color={LEVEL_COLORS[tournament.level]} />
      {phase !== 'upcoming' && (
        <Tag label={t(`tournaments.tags.${phase}`)} color={PHASE_COLORS[phase]} />
      )}
      {phase === 'upcoming' && isMoved && (
        <Tag label={t('tournaments.tags.moved')} color="warning" />
      )}
      {children}
    </Row>
  );
}
