import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { Tag } from '../../components/Tag.js';
import { useFormat } from '../../i18n/useFormat.js';
import { DrillRow } from '../drills/DrillRow.js';
import { useGetDrill } from '../drills/useDrills.js';

export function PlannedSessionCard({ date, session }) {
  const { t } = useTranslation();
  const { formatDate, formatMinutes } = useFormat();
  const getDrill = useGetDrill();
  return (
    <>
      <SectionTitle
        title={formatDate(date, 'weekdayLong')}
        trailing={<Tag label={formatMinutes(session.minutes)} />}
      />
      <Card isList>
        {session.drills.map(({ catalogId, targetAttempts }) => (
          <DrillRow
            key={catalogId}
            drill={getDrill(catalogId)}
            subtitle={t('common.attempts', { count: targetAttempts })}
          />
        ))}
      </Card>
    </>
  );
}
