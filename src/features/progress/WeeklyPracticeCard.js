import { countWeekStreak, listWeeklyMinutes } from '@baulkline/domain';
import Flame from 'lucide-react-native/icons/flame';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Card } from '../../components/Card.js';
import { ChartLegend } from '../../components/chart/ChartLegend.js';
import { DASH_PATTERN } from '../../components/chart/ChartSeries.js';
import { Column, Row } from '../../components/Layout.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useProfile } from '../../sync/useRecords.js';
import { colors } from '../../theme/tokens.js';
import { useLoggedSessions } from '../sessions/useLoggedSessions.js';

import { CardTitle } from './CardTitle.js';

const WEEK_COUNT = 8;
const PLOT_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;

function WeeklyBars({ weeks, budgetMinutes }) {
  const { t } = useTranslation();
  const { formatDate, formatMinutes } = useFormat();
  const maxMinutes = Math.max(budgetMinutes, ...weeks.map((week) => week.minutes));
  const getHeight = (minutes) => Math.max(MIN_BAR_HEIGHT, (minutes / maxMinutes) * PLOT_HEIGHT);
  const budgetY = PLOT_HEIGHT - getHeight(budgetMinutes) + 1;
  const descriptions = weeks.map(({ startDate, minutes }) =>
    t('progress.describeWeek', {
      date: formatDate(startDate, 'long'),
      time: formatMinutes(minutes),
    }),
  );
  return (
    <Column accessible role="img" aria-label={descriptions.join(' ')} gap="xs">
      <Row align="flex-end" style={styles.plot}>
        {weeks.map(({ startDate, minutes }, index) => (
          <View
            key={startDate}
            style={[
              styles.bar,
              index === weeks.length - 1 && styles.currentBar,
              minutes === 0 && styles.emptyBar,
              { height: getHeight(minutes) },
            ]}
          />
        ))}
        <Svg width="100%" height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
          <Line
            x1={0}
            x2="100%"
            y1={budgetY}
            y2={budgetY}
            stroke={colors.textSecondary}
            strokeWidth={1.5}
            strokeDasharray={DASH_PATTERN}
          />
        </Svg>
      </Row>
      <Row justify="space-between">
        <Text variant="caption" color="textSecondary">
          {formatDate(weeks[0].startDate, 'short')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('progress.thisWeek')}
        </Text>
      </Row>
    </Column>
  );
}

/** Table time against the profile's weekly hours. It does not depend on the chosen period. */
export const WeeklyPracticeCard = memo(function WeeklyPracticeCard() {
  const { t } = useTranslation();
  const { formatMinutes } = useFormat();
  const today = useToday();
  const sessions = useLoggedSessions();
  const budgetMinutes = useProfile().weeklyHours * 60;
  const weeks = useMemo(() => listWeeklyMinutes(sessions, today, WEEK_COUNT), [sessions, today]);
  const timeText = formatMinutes(weeks.at(-1).minutes);
  const budgetText = t('progress.ofWeeklyBudget', { budget: formatMinutes(budgetMinutes) });
  const streakWeekCount = useMemo(() => countWeekStreak(sessions, today), [sessions, today]);
  return (
    <Card>
      <Column gap="none">
        <Row justify="space-between" shouldWrap>
          <CardTitle title={t('progress.thisWeek')} />
          {streakWeekCount > 1 && (
            <Tag icon={Flame} label={t('progress.weekStreak', { count: streakWeekCount })} />
          )}
        </Row>
        <Row
          accessible
          role="group"
          aria-label={`${timeText} ${budgetText}`}
          align="baseline"
          shouldWrap
          style={styles.total}
        >
          <Text variant="number">{timeText}</Text>
          <Text color="textSecondary">{budgetText}</Text>
        </Row>
      </Column>
      <WeeklyBars weeks={weeks} budgetMinutes={budgetMinutes} />
      <ChartLegend
        series={[{ label: t('progress.weeklyBudget'), color: 'textSecondary', isDashed: true }]}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  total: { rowGap: 0 },
  plot: { height: PLOT_HEIGHT },
  bar: { flex: 1, borderRadius: 5, backgroundColor: colors.accentEnd, opacity: 0.6 },
  currentBar: { backgroundColor: colors.accent, opacity: 1 },
  emptyBar: { backgroundColor: colors.track, opacity: 1 },
});
