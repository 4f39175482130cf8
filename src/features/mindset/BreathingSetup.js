import {
  BREATHING_PATTERN_IDS,
  countBreathingCycles,
  getBreathingDurationSeconds,
  MAX_BREATHING_MINUTES,
  MIN_BREATHING_MINUTES,
} from '@baulkline/domain';
import Armchair from 'lucide-react-native/icons/armchair';
import Play from 'lucide-react-native/icons/play';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SliderField } from '../../components/SliderField.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { BreathingBall } from './BreathingBall.js';
import { BreathingLayout } from './BreathingLayout.js';
import { BreathingPhaseList } from './BreathingPhaseList.js';

// The height of everything on this screen apart from the ball.
const CONTROLS_HEIGHT = 490;

export function BreathingSetup({ pattern, minutes, onChangePattern, onChangeMinutes, onStart }) {
  const { t } = useTranslation();
  const { formatClock, formatMinutes } = useFormat();
  const { height } = useWindowDimensions();
  const durationSeconds = getBreathingDurationSeconds(pattern, minutes);
  const footer = (
    <>
      <Row justify="center">
        <Icon icon={Armchair} size={18} color="textSecondary" />
        <Text variant="caption" color="textSecondary">
          {t('mindset.breathing.safety')}
        </Text>
      </Row>
      <Button icon={Play} label={t('mindset.breathing.start')} onPress={onStart} />
    </>
  );
  return (
    <BreathingLayout pattern={pattern} footer={footer}>
      <SegmentedControl
        label={t('mindset.breathing.pattern')}
        options={BREATHING_PATTERN_IDS.map((value) => ({
          value,
          label: t(`mindset.breathing.patterns.${value}.rhythm`),
        }))}
        value={pattern}
        onChange={onChangePattern}
      />
      <Column align="center" justify="center" style={{ flexGrow: 1 }}>
        <BreathingBall size={Math.min(240, Math.max(72, height - CONTROLS_HEIGHT))} />
        <BreathingPhaseList pattern={pattern} />
        <Text variant="caption" color="textSecondary" isCentered>
          {t(`mindset.breathing.patterns.${pattern}.instruction`)}
        </Text>
      </Column>
      <Card style={{ paddingBottom: 0 }}>
        <SliderField
          label={t('mindset.breathing.length')}
          hint={t('mindset.breathing.cycles', {
            count: countBreathingCycles(pattern, durationSeconds),
            time: formatClock(durationSeconds),
          })}
          value={minutes}
          valueText={formatMinutes(minutes)}
          minimum={MIN_BREATHING_MINUTES}
          maximum={MAX_BREATHING_MINUTES}
          onChange={onChangeMinutes}
        />
      </Card>
    </BreathingLayout>
  );
}
