import { getPlanDayDate } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/tokens.js';
import { useActivePlan } from '../plans/usePlans.js';

export function TodayCard() {
  const { t } = useTranslation();
  const { formatMinutes } = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const plan = useActivePlan();
  const session = plan?.sessions.find(
    ({ dayIndex, status }) =>
      status === 'pending' && getPlanDayDate(plan.startDate, dayIndex) === today,
  );
  if (!session) {
    return null;
  }
  return (
    <Card style={{ paddingVertical: spacing.sm, paddingRight: spacing.sm }}>
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="overline" color="accent">
            {t('common.today')} · {formatMinutes(session.minutes)}
          </Text>
          <Text variant="strong">{session.title}</Text>
        </Column>
        <Button
          isCompact
          label={t('home.start')}
          onPress={() => navigation.navigate('SessionLogger', { plannedSessionId: session.id })}
        />
      </Row>
    </Card>
  );
}
