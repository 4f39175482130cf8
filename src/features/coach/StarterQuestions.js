import { listStarterQuestions } from '@baulkline/domain';
import Brain from 'lucide-react-native/icons/brain';
import Target from 'lucide-react-native/icons/target';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useProfile } from '../../sync/useRecords.js';

import { TOPIC_ICONS } from './topicIcons.js';
import { useRecentStats } from './useRecentStats.js';

const LEVEL_QUESTION_TOPICS = ['technique', 'tactics', 'matchprep'];

function describeQuestion(question, t, { formatPercent, formatDecimal }) {
  switch (question.kind) {
    case 'weakestCategory':
      return {
        icon: Target,
        title: t(`coach.starters.categories.${question.category}`),
        subtitle: t('coach.starters.weakestRate', { rate: formatPercent(question.successRate) }),
      };
    case 'lowConfidence':
      return {
        icon: Brain,
        title: t('coach.starters.confidence'),
        subtitle: t('coach.starters.confidenceScore', {
          score: formatDecimal(question.averageConfidence),
        }),
      };
    default:
      return {
        icon: TrendingUp,
        title: t('coach.starters.nextBreak', { targetBreak: question.targetBreak }),
        subtitle: t('coach.starters.highestBreak', { highestBreak: question.highestBreak }),
      };
  }
}

/** Questions from the player's recent results, or for their level when there are none. */
export function StarterQuestions({ maxCount, onAsk }) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const isOnline = useIsOnline();
  const { level } = useProfile();
  const statsRows = listStarterQuestions(useRecentStats()).map((question) => ({
    topic: question.topic,
    ...describeQuestion(question, t, formatters),
  }));
  const levelRows = LEVEL_QUESTION_TOPICS.map((topic) => ({
    topic,
    icon: TOPIC_ICONS[topic],
    title: t(`coach.starters.levels.${level}.${topic}`),
    subtitle: t(`coach.topics.${topic}`),
  }));
  const hasStats = statsRows.length > 0;
  return (
    <>
      <SectionTitle title={t(hasStats ? 'coach.fromYourNumbers' : 'coach.tryAsking')} />
      <Card isList>
        {(hasStats ? statsRows : levelRows).slice(0, maxCount).map(({ topic, ...row }) => (
          <ListRow
            key={row.title}
            {...row}
            isDisabled={!isOnline}
            onPress={() => onAsk({ topic, text: row.title })}
          />
        ))}
      </Card>
    </>
  );
}
