import { addCalendarDays, getPlanDayIndex, getWeekStart } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card.js';
import { Column, Row } from '../../components/Layout.js';
import { ProgressRing } from '../../components/ProgressRing.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { FocusTags } from './FocusTags.js';
import { formatPlanDates } from './formatPlanDates.js';
import { PlanCalendar } from './PlanCalendar.js';

const RING_SIZE = 88;
const MAX_RING_TEXT_SCALE = 1.1;

/** A plan in the list. The active one also shows this week. */
export function PlanCard({ plan }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const isActive = plan.status === 'active';
  const weekStart = getWeekStart(today);
  const total = plan.sessions.length;
  const done = plan.sessions.filter(({ status }) => status === 'done').length;
  const day = Math.max(1, getPlanDayIndex(plan.startDate, today));
  const caption = [
    formatPlanDates({ plan, formatDate, today }),
    ...(isActive ? [t('plans.list.dayOf', { day, total: plan.lengthDays })] : []),
  ].join(' · ');
  const openPlan = (date) => navigation.navigate('PlanDetail', { planId: plan.id, date });

  return (
    <Card>
      <Touchable
        label={`${plan.title}, ${caption}, ${t('plans.list.sessionsDone', { done, total })}`}
        onPress={() => openPlan()}
      >
        <Row gap="md">
          <ProgressRing fraction={done / total} size={RING_SIZE}>
            <Text variant="title" style={styles.count} maxFontSizeMultiplier={MAX_RING_TEXT_SCALE}>
              {done}/{total}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              style={styles.unit}
              maxFontSizeMultiplier={MAX_RING_TEXT_SCALE}
            >
              {t('plans.list.sessions')}
            </Text>
          </ProgressRing>
          <Column gap="xs" isFlexible>
            <Text variant="heading">{plan.title}</Text>
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
            <FocusTags focus={plan.focus} />
          </Column>
        </Row>
      </Touchable>
      {isActive && (
        <PlanCalendar
          plan={plan}
          startDate={weekStart}
          endDate={addCalendarDays(weekStart, 6)}
          selectedDate={today}
          onSelect={openPlan}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { letterSpacing: 0, lineHeight: 26 },
  unit: { fontSize: 11, lineHeight: 14 },
});
