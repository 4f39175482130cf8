import { LEVELS } from '@baulkline/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Ball } from '../../components/Ball.js';
import { Card } from '../../components/Card.js';
import { FieldError } from '../../components/FieldError.js';
import { Icon } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { TextColumn } from '../../components/TextColumn.js';
import { useTranslation } from '../../i18n/useTranslation.js';

export const LEVEL_BALL_COLORS = { beginner: 'yellow', club: 'blue', advanced: 'black' };

function LevelCard({ level, isSelected, onPress }) {
  const { t } = useTranslation();
  const name = t(`common.levels.${level}`);
  const description = t(`onboarding.levelDescriptions.${level}`);
  return (
    <Card
      role="radio"
      label={name}
      accessibilityHint={description}
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
    >
      <Row gap="md" shouldWrap>
        <Ball color={LEVEL_BALL_COLORS[level]} size={42} />
        <TextColumn gap="none">
          <Text variant="heading">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </TextColumn>
        {isSelected && <Icon icon={CircleCheck} size={24} />}
      </Row>
    </Card>
  );
}

export function LevelPicker({ value, error, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <FieldError message={error} />
      <Column role="radiogroup" aria-label={t('onboarding.level')}>
        {LEVELS.map((level) => (
          <LevelCard
            key={level}
            level={level}
            isSelected={level === value}
            onPress={() => onChange(level)}
          />
        ))}
      </Column>
    </>
  );
}
