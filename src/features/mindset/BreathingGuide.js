import { useKeepAwake } from 'expo-keep-awake';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { BreathingBall } from './BreathingBall.js';
import { BreathingLayout } from './BreathingLayout.js';
import { BreathingPhaseList } from './BreathingPhaseList.js';
import { useBallScale } from './useBallScale.js';

function KeepAwake() {
  // Deactivation rejects when activation failed or the Android activity is already destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function RunControls({ timer, isPaused, remainingSeconds }) {
  const { t } = useTranslation();
  const { formatClock } = useFormat();
  return (
    <>
      <Text role="timer" color="textSecondary" isCentered style={styles.timeLeft}>
        {t('mindset.breathing.timeLeft', { time: formatClock(remainingSeconds) })}
      </Text>
      <Row align="center" shouldWrap>
        {isPaused && (
          <Button
            variant="secondary"
            label={t('mindset.breathing.finish')}
            onPress={timer.finish}
            style={styles.button}
          />
        )}
        <Button
          variant={isPaused ? 'primary' : 'secondary'}
          icon={isPaused ? Play : Pause}
          label={isPaused ? t('mindset.breathing.resume') : t('mindset.breathing.pause')}
          onPress={isPaused ? timer.start : timer.pause}
          style={styles.button}
        />
      </Row>
    </>
  );
}

/** A run in progress. `run` comes from `useBreathingRun`. */
export function BreathingGuide({ pattern, durationSeconds, run, phase, cue }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { timer, status, elapsedSeconds } = run;
  const isPaused = status === 'paused';
  const scale = useBallScale({ timer, phase, isRunning: status === 'running' });
  const footer = (
    <RunControls
      timer={timer}
      isPaused={isPaused}
      remainingSeconds={durationSeconds - elapsedSeconds}
    />
  );
  return (
    <BreathingLayout pattern={pattern} footer={footer}>
      {!isPaused && <KeepAwake />}
      <Column gap="xl" align="center" justify="center" style={styles.content}>
        <BreathingBall
          size={Math.min(width * 0.77, height * 0.36)}
          scale={scale}
          fraction={elapsedSeconds / durationSeconds}
        >
          {isPaused ? (
            <Icon icon={Pause} size={44} color="textOnAccent" />
          ) : (
            <Text variant="hero" color="textOnAccent">
              {phase.endSeconds - elapsedSeconds}
            </Text>
          )}
        </BreathingBall>
        <Column gap="sm" align="center">
          <Text role="heading" variant="title" isCentered>
            {t(`mindset.breathing.cues.${cue}`)}
          </Text>
          <BreathingPhaseList pattern={pattern} activeIndex={phase.index} />
          {phase.isHoldOptional && (
            <Text variant="caption" color="accent" isCentered>
              {t('mindset.breathing.dropHold')}
            </Text>
          )}
        </Column>
      </Column>
    </BreathingLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  timeLeft: { fontVariant: ['tabular-nums'] },
  button: { flexGrow: 1, minWidth: '45%' },
});
