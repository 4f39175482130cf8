import { compareDrillRates, summarizeSessions } from '@baulkline/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { memo, useDeferredValue, useState } from 'react';

import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useLoggedSessions } from '../sessions/useLoggedSessions.js';

import { DrillsCard } from './DrillsCard.js';
import { PeriodControl } from './PeriodControl.js';
import { RecentSessions } from './RecentSessions.js';
import { SkillsCard } from './SkillsCard.js';
import { StatTiles } from './StatTiles.js';
import { ConfidenceCard, HighestBreakCard, SuccessRateCard } from './trendCards.js';
import { useProgressReport } from './useProgressReport.js';
import { WeeklyPracticeCard } from './WeeklyPracticeCard.js';

const DEFAULT_DAY_COUNT = 30;

function EmptyPeriodCard({ dayCount }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const [lastSession] = useLoggedSessions();
  return (
    <Card isList>
      <ListRow
        icon={CalendarOff}
        title={t('progress.emptyPeriodTitle', { days: dayCount })}
        subtitle={t('progress.emptyPeriodMessage', { date: formatRelativeDate(lastSession.date) })}
      />
    </Card>
  );
}

const Overview = memo(function Overview({ report }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormat();
  if (report.sessions.length === 0) {
    return <EmptyPeriodCard dayCount={report.period.dayCount} />;
  }
  const stats = [
    { label: t('progress.bestBreak'), value: report.highestBreak.value },
    { label: t('progress.confidence'), value: formatDecimal(report.confidence.value) },
    { label: t('progress.sessions'), value: report.sessions.length },
  ];
  return (
    <>
      <StatTiles stats={stats} />
      <SuccessRateCard report={report} emptyNote={t('progress.noAttempts')} />
    </>
  );
});

const Details = memo(function Details({ report }) {
  const hasSessions = report.sessions.length > 0;
  const { successRateByCategory, weakestCategory } = summarizeSessions(report.sessions);
  const drills = compareDrillRates(report.sessions, report.previousSessions);
  const hasDrills = drills.length > 0;
  return (
    <>
      {hasDrills && (
        <SkillsCard
          successRateByCategory={successRateByCategory}
          weakestCategory={weakestCategory}
        />
      )}
      {hasSessions && <HighestBreakCard report={report} />}
      {(hasSessions || report.checkInPoints.length > 0) && <ConfidenceCard report={report} />}
      <WeeklyPracticeCard />
      {hasDrills && <DrillsCard drills={drills} dayCount={report.period.dayCount} />}
      <RecentSessions sessions={report.sessions} />
    </>
  );
});

/** The Progress tab's content, for a player with at least one logged session. */
export function ProgressDashboard() {
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const report = useProgressReport(dayCount);
  // The details start below the fold, so they render after the overview has been painted.
  const deferredReport = useDeferredValue(report, null);
  return (
    <>
      <PeriodControl dayCount={dayCount} onChange={setDayCount} />
      <Overview report={report} />
      {deferredReport && <Details report={deferredReport} />}
    </>
  );
}
