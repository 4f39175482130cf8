import { INJURY_NOTICES, isAboutInjury } from '@baulkline/domain';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { Button } from '../../components/Button.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useFailureMessage } from '../../i18n/useFailureMessage.js';
import { useLanguage } from '../../i18n/useLocale.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { InjuryNotice } from './InjuryNotice.js';
import { QuestionBubble } from './QuestionBubble.js';

export function UnsentMessage({ message, isRetryDisabled, onRetry, onDelete }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const getFailureMessage = useFailureMessage('coach');
  return (
    <Column gap="sm">
      <QuestionBubble text={message.text} isUnsent />
      <Column role="alert" aria-live="polite" accessible gap="none" align="flex-end">
        <Text variant="captionStrong" color="danger">
          {t('coach.notSent')}
        </Text>
        <Text variant="caption" color="textSecondary" style={{ textAlign: 'right' }}>
          {getFailureMessage(message.failureReason)}
        </Text>
      </Column>
      <Row gap="lg" justify="flex-end" shouldWrap>
        <Button
          variant="link"
          isCompact
          label={t('common.delete')}
          onPress={() => onDelete(message)}
        />
        <Button
          variant="secondary"
          isCompact
          icon={RotateCw}
          label={t('coach.retry')}
          isDisabled={isRetryDisabled}
          onPress={() => onRetry(message)}
        />
      </Row>
      {/* The server's notice comes with a reply, so without one the phone shows it. */}
      {isAboutInjury(message.text) && <InjuryNotice text={INJURY_NOTICES[language]} />}
    </Column>
  );
}
