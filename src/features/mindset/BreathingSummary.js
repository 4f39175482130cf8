import { countBreathingCycles } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';

import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Column } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { BreathingBall } from './BreathingBall.js';
import { BreathingLayout } from './BreathingLayout.js';

export function BreathingSummary({ pattern, durationSeconds, elapsedSeconds, onRepeat }) {
  const { t } = useTranslation();
  const { formatClock } = useFormat();
  const navigation = useNavigation();
  const cycleCount = countBreathingCycles(pattern, elapsedSeconds);
  const time = formatClock(elapsedSeconds);
  const footer = (
    <>
      <Button variant="link" label={t('mindset.breathing.repeat')} onPress={onRepeat} />
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <BreathingLayout pattern={pattern} footer={footer}>
      <Column gap="xl" align="center" justify="center" style={{ flexGrow: 1 }}>
        <BreathingBall size={160} fraction={elapsedSeconds / durationSeconds}>
          <Icon icon={Check} size={52} color="textOnAccent" />
        </BreathingBall>
        <Column gap="sm" align="center">
          <Text role="heading" variant="title" isCentered>
            {t('mindset.breathing.cues.finished')}
          </Text>
          <Text variant="heading" color="accent" isCentered>
            {cycleCount === 0 ? time : t('mindset.breathing.cycles', { count: cycleCount, time })}
          </Text>
          <Text color="textSecondary" isCentered>
            {t('mindset.breathing.afterRun')}
          </Text>
        </Column>
      </Column>
    </BreathingLayout>
  );
}
