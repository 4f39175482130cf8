import { getPlanDayDate } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { TextColumn } from '../../components/TextColumn.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { spacing } from '../../theme/tokens.js';
import { useActivePlan } from '../plans/usePlans.js';
import { useDraftSummary } from '../sessions/useDraftSummary.js';
import { useSessionTitle } from '../sessions/useSessionTitle.js';

function SessionPrompt({ overline, color, title, actionLabel, loggerParams }) {
  const navigation = useNavigation();
  return (
    <Card style={{ paddingVertical: spacing.sm, paddingRight: spacing.sm }}>
      <Row shouldWrap>
        <TextColumn gap="none">
          <Text variant="overline" color={color}>
            {overline}
          </Text>
          <Text variant="strong">{title}</Text>
        </TextColumn>
        <Button
          isCompact
          label={actionLabel}
          onPress={() => navigation.navigate('SessionLogger', loggerParams)}
        />
      </Row>
    </Card>
  );
}

/** Offers the unfinished session, if there is one, and today's planned session. */
export function TodayCard() {
  const { t } = useTranslation();
  const { formatMinutes, formatRelativeDate } = useFormat();
  const today = useToday();
  const plan = useActivePlan();
  const draft = useDraftSummary();
  const draftTitle = useSessionTitle(draft?.plannedSessionId);
  const plannedSession = plan?.sessions.find(
    ({ id, dayIndex, status }) =>
      status === 'pending' &&
      id !== draft?.plannedSessionId &&
      getPlanDayDate(plan.startDate, dayIndex) === today,
  );
  return (
    <>
      {draft && (
        <SessionPrompt
          overline={`${t('sessions.draft.label')} · ${formatRelativeDate(draft.date)}`}
          color="warning"
          title={draftTitle}
          actionLabel={t('sessions.draft.resume')}
          loggerParams={{ draftId: draft.id }}
        />
      )}
      {plannedSession && (
        <SessionPrompt
          overline={`${t('common.today')} · ${formatMinutes(plannedSession.minutes)}`}
          color="accent"
          title={plannedSession.title}
          actionLabel={t('home.start')}
          loggerParams={{ plannedSessionId: plannedSession.id }}
        />
      )}
    </>
  );
}
