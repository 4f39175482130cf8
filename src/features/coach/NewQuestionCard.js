import { COACH_TOPICS } from '@baulkline/domain';
import { useState } from 'react';

import { OfflineBanner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { Composer } from './Composer.js';
import { MessageAllowance } from './MessageAllowance.js';

const DEFAULT_TOPIC = 'general';

export function NewQuestionCard({ isBusy, onAsk }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [topic, setTopic] = useState(DEFAULT_TOPIC);

  function sendQuestion({ text, onAccepted }) {
    onAsk({
      topic,
      text,
      onAccepted() {
        onAccepted();
        setTopic(DEFAULT_TOPIC);
      },
    });
  }

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('coach.prompt')}
      </Text>
      <Row role="group" aria-label={t('coach.topic')} shouldWrap>
        {COACH_TOPICS.filter((value) => value !== DEFAULT_TOPIC).map((value) => (
          <Chip
            key={value}
            label={t(`coach.topics.${value}`)}
            isSelected={value === topic}
            onPress={() => setTopic(value === topic ? DEFAULT_TOPIC : value)}
          />
        ))}
      </Row>
      <Composer placeholder={t('coach.askPlaceholder')} isBusy={isBusy} onSend={sendQuestion} />
      {isOnline ? <MessageAllowance /> : <OfflineBanner message={t('coach.offline')} />}
    </Card>
  );
}
