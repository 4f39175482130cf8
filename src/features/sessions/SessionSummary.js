import { calculateSuccessRate, isPersonalBestBreak } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';

import { Card } from '../../components/Card.js';
import { Column, Row } from '../../components/Layout.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useIsRecordPending, useRecord } from '../../sync/useRecords.js';
import { StatTiles } from '../progress/StatTiles.js';

import { ResultRow } from './ResultRow.js';
import { useLoggedSessions } from './useLoggedSessions.js';
import { useSessionTitle } from './useSessionTitle.js';

export function SessionSummary({ session }) {
  const { t } = useTranslation();
  const { formatDate, formatMinutes, formatPercent } = useFormat();
  const navigation = useNavigation();
  const title = useSessionTitle(session.plannedSessionId);
  const isPlanned = useRecord('plannedSessions', session.plannedSessionId) !== null;
  const isPending = useIsRecordPending('loggedSessions', session.id);
  const isPersonalBest = isPersonalBestBreak(session, useLoggedSessions());
  const rate = calculateSuccessRate(session.results);
  const stats = [
    { label: t('sessions.successRate'), value: rate === null ? null : formatPercent(rate) },
    { label: t('sessions.detail.break'), value: session.highestBreak },
    { label: t('sessions.detail.confidence'), value: `${session.confidence}/10` },
  ];
  return (
    <>
      <Column gap="xs">
        <Text variant="overline" color="accent">
          {formatDate(session.date, 'longYear')}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Column>
      <Row shouldWrap>
        <Tag icon={Timer} color="textSecondary" label={formatMinutes(session.minutes)} />
        {isPlanned && <Tag icon={CalendarCheck} label={t('sessions.detail.fromPlan')} />}
        {isPersonalBest && (
          <Tag icon={Trophy} color="success" label={t('sessions.detail.personalBest')} />
        )}
        {isPending && <Tag icon={CloudUpload} color="warning" label={t('progress.notSynced')} />}
      </Row>
      <StatTiles stats={stats} />
      <SectionTitle title={t('sessions.detail.drills')} />
      <Card isList={session.results.length > 0}>
        {session.results.map((result, index) => (
          <ResultRow
            key={index}
            result={result}
            onPress={() => navigation.navigate('DrillProgress', { drillId: result.drillId })}
          />
        ))}
        {session.results.length === 0 && (
          <Text color="textSecondary">{t('sessions.detail.noDrills')}</Text>
        )}
      </Card>
      {session.notes !== '' && (
        <>
          <SectionTitle title={t('sessions.notes')} />
          <Card>
            <Text selectable>{session.notes}</Text>
          </Card>
        </>
      )}
    </>
  );
}
