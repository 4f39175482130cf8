import { removeReplyMarkup, splitInjuryNotice } from '@baulkline/domain';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Ball } from '../../components/Ball.js';
import { IconButton } from '../../components/IconButton.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useToast } from '../../components/ToastProvider.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { spacing } from '../../theme/tokens.js';
import { useReportAiContent } from '../ai/useReportAiContent.js';

import { InjuryNotice } from './InjuryNotice.js';
import { ReplyBlocks } from './ReplyBlocks.js';
import { TypingIndicator } from './TypingIndicator.js';
import { useReplyStreams } from './useReplyStreams.js';

function ReplyFrame({ children }) {
  const { t } = useTranslation();
  return (
    <Column>
      <Row>
        <Ball color="white" size={18} />
        <Text variant="overline" color="accent">
          {t('coach.author')}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

function ReplyActions({ text }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const reportAiContent = useReportAiContent();
  const copy = useToastAction(async () => {
    await setStringAsync(removeReplyMarkup(text));
    showToast({ message: t('coach.copied') });
  });
  const report = () => reportAiContent({ kind: 'reply', text });
  const iconStyle = { color: 'textSecondary', size: 18 };
  return (
    <Row gap="none" style={styles.actions}>
      <IconButton icon={Copy} label={t('coach.copy')} onPress={copy.run} {...iconStyle} />
      <IconButton icon={Flag} label={t('ai.report')} onPress={report} {...iconStyle} />
    </Row>
  );
}

export const CoachReply = memo(function CoachReply({ text, hasInjuryNotice }) {
  const { body, notice } = splitInjuryNotice({ text, hasInjuryNotice });
  return (
    <ReplyFrame>
      <ReplyBlocks text={body} />
      {notice !== null && <InjuryNotice text={notice} />}
      <ReplyActions text={text} />
    </ReplyFrame>
  );
});

export function StreamingReply({ threadId }) {
  const text = useReplyStreams((streams) => streams[threadId]?.text ?? '');
  return (
    <ReplyFrame>
      <ReplyBlocks text={text} isPartial />
      <TypingIndicator />
    </ReplyFrame>
  );
}

const styles = StyleSheet.create({
  // The icons line up with the text, and their touch areas extend past it.
  actions: { marginLeft: -spacing.md, marginVertical: -spacing.sm },
});
