import Flag from 'lucide-react-native/icons/flag';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';

import { Banner, OfflineBanner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Layout.js';
import { Skeleton } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useFailureMessage } from '../../i18n/useFailureMessage.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { getFailureReason } from '../../services/failures.js';
import { spacing } from '../../theme/tokens.js';
import { useReportAiContent } from '../ai/useReportAiContent.js';

import { usePepTalkRequest } from './usePepTalkRequest.js';
import { usePreparation } from './usePreparation.js';

// Trying again cannot fix these, so they replace the button.
const FINAL_FAILURE_REASONS = ['daily-limit', 'tournament-withdrawn', 'tournament-finished'];

function PepTalkControls({ request: { run, error, isGenerating }, hasPepTalk }) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage('mindset');
  const isOnline = useIsOnline();
  if (FINAL_FAILURE_REASONS.includes(getFailureReason(error))) {
    return <Banner message={getFailureMessage(error)} />;
  }
  const requestLabel = hasPepTalk ? t('mindset.pepTalk.requestNew') : t('mindset.pepTalk.request');
  const idleLabel = error ? t('common.retry') : requestLabel;
  return (
    <>
      <OfflineBanner message={t('mindset.pepTalk.offline')} />
      {error && isOnline && <Banner color="danger" message={getFailureMessage(error)} />}
      <Button
        variant={hasPepTalk ? 'secondary' : 'primary'}
        icon={hasPepTalk || error ? RotateCw : Sparkles}
        label={isGenerating ? t('mindset.pepTalk.generating') : idleLabel}
        isLoading={isGenerating}
        isDisabled={!isOnline}
        onPress={run}
      />
    </>
  );
}

/** The last pep talk, and a button for a new one while `isTournamentActive`. */
export function PepTalkCard({ tournamentId, isTournamentActive }) {
  const { t } = useTranslation();
  const { pepTalk } = usePreparation(tournamentId);
  const request = usePepTalkRequest(tournamentId);
  const reportAiContent = useReportAiContent();
  const hasPepTalk = pepTalk !== null;
  if (!hasPepTalk && !isTournamentActive) {
    return null;
  }
  return (
    <Card>
      <Row>
        <Icon icon={Sparkles} size={16} />
        <Text role="heading" variant="overline" color="accent" style={styles.title}>
          {t('mindset.pepTalk.title')}
        </Text>
        {hasPepTalk && (
          <IconButton
            icon={Flag}
            size={18}
            color="textSecondary"
            label={t('ai.report')}
            onPress={() => reportAiContent({ kind: 'pepTalk', text: pepTalk })}
            style={styles.reportButton}
          />
        )}
      </Row>
      {request.isGenerating ? (
        <Skeleton count={4} height={14} />
      ) : (
        <Text selectable={hasPepTalk} color={hasPepTalk ? 'textPrimary' : 'textSecondary'}>
          {pepTalk ?? t('mindset.pepTalk.introduction')}
        </Text>
      )}
      {isTournamentActive && <PepTalkControls request={request} hasPepTalk={hasPepTalk} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  reportButton: { margin: -spacing.md },
});
