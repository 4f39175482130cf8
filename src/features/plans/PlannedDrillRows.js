import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { DrillRow } from '../drills/DrillRow.js';
import { useGetDrill } from '../drills/useDrills.js';

export const PlannedDrillRows = memo(function PlannedDrillRows({ drills }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getDrill = useGetDrill();
  // Index keys let another session reuse the mounted rows.
  return drills.map(({ catalogId, category, targetAttempts, targetSuccesses }, index) => {
    // A plan from a newer version of the app can name a drill that this version lacks.
    const drill = getDrill(catalogId);
    return (
      <DrillRow
        key={index}
        drill={drill ?? { name: t(`common.categories.${category}`), category }}
        subtitle={t('plans.drillTarget', {
          attempts: t('common.attempts', { count: targetAttempts }),
          successes: targetSuccesses,
        })}
        onPress={
          drill ? () => navigation.navigate('DrillDetail', { drillId: catalogId }) : undefined
        }
      />
    );
  });
});
