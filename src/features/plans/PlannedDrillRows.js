import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useTranslation } from '../../i18n/useTranslation.js';
import { DrillRow } from '../drills/DrillRow.js';
import { useGetDrill } from '../drills/useDrills.js';

/** `results` are those of the logged session, when there is one. */
export const PlannedDrillRows = memo(function PlannedDrillRows({ drills, results }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getDrill = useGetDrill();

  function describeTarget({ catalogId, targetAttempts, targetSuccesses }) {
    const result = results?.find(({ drillId, attempts }) => drillId === catalogId && attempts > 0);
    if (result) {
      const { attempts, successes } = result;
      return t('plans.drillResult', { successes, attempts, targetSuccesses, targetAttempts });
    }
    const attempts = t('common.attempts', { count: targetAttempts });
    return t('plans.drillTarget', { attempts, successes: targetSuccesses });
  }

  // Index keys let another session reuse the mounted rows.
  return drills.map((plannedDrill, index) => {
    const { catalogId, category } = plannedDrill;
    // A plan from a newer version of the app can name a drill that this version lacks.
    const drill = getDrill(catalogId);
    return (
      <DrillRow
        key={index}
        drill={drill ?? { name: t(`common.categories.${category}`), category }}
        subtitle={describeTarget(plannedDrill)}
        onPress={
          drill ? () => navigation.navigate('DrillDetail', { drillId: catalogId }) : undefined
        }
      />
    );
  });
});
