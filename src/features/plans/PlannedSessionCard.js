import { calculateSuccessRate } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card.js';
import { IconBadge } from '../../components/IconBadge.js';
import { ListRow } from '../../components/ListRow.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useRecord } from '../../sync/useRecords.js';
import { colors, spacing } from '../../theme/tokens.js';

import { PlannedDrillRows } from './PlannedDrillRows.js';

/** A session of a saved plan. Its heading starts the logger, or opens what was logged. */
export function PlannedSessionCard({ session, isStartable }) {
  const { t } = useTranslation();
  const { formatMinutes, formatPercent } = useFormat();
  const navigation = useNavigation();
  const loggedSession = useRecord('loggedSessions', session.loggedSessionId);

  function getHeadingProps() {
    if (loggedSession) {
      const rate = calculateSuccessRate(loggedSession.results);
      const duration = formatMinutes(loggedSession.minutes);
      return {
        leading: <IconBadge icon={Check} color="success" />,
        subtitle:
          rate === null
            ? duration
            : `${duration} · ${t('plans.detail.successRate', { rate: formatPercent(rate) })}`,
        onPress: () => navigation.navigate('SessionDetail', { sessionId: loggedSession.id }),
      };
    }
    const drillCount = t('plans.drillCount', { count: session.drills.length });
    const subtitle = `${formatMinutes(session.minutes)} · ${drillCount}`;
    if (isStartable) {
      const params = { plannedSessionId: session.id };
      return { icon: Play, subtitle, onPress: () => navigation.navigate('SessionLogger', params) };
    }
    const icon = session.status === 'done' ? Check : Minus;
    return { leading: <IconBadge icon={icon} color="textSecondary" />, subtitle };
  }

  return (
    <Card isList>
      <View style={styles.heading}>
        <ListRow title={session.title} {...getHeadingProps()} />
      </View>
      <PlannedDrillRows drills={session.drills} results={loggedSession?.results} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    marginBottom: spacing.xs,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.track,
  },
});
