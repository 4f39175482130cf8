import { getHighestBreakText } from '@baulkline/domain';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card.js';
import { Field } from '../../../components/Field.js';
import { FieldError } from '../../../components/FieldError.js';
import { Row } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { TextColumn } from '../../../components/TextColumn.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { colors, fonts, spacing } from '../../../theme/tokens.js';

import { BallKeypad } from './BallKeypad.js';

export function BreakCard({ values, error, updateValues }) {
  const { t } = useTranslation();
  const setTypedBreak = (highestBreak) =>
    updateValues((current) => ({ ...current, highestBreak, breakBalls: [] }));
  return (
    <Card style={styles.card}>
      <Row gap="md" shouldWrap>
        <TextColumn gap="none">
          <Text variant="strong">{t('sessions.highestBreak')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('sessions.breakHint')}
          </Text>
        </TextColumn>
        <Field
          label={t('sessions.highestBreak')}
          isLabelHidden
          placeholder="–"
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          value={getHighestBreakText(values)}
          onChangeText={setTypedBreak}
          style={styles.field}
          inputStyle={[styles.input, error && styles.invalid]}
        />
      </Row>
      <FieldError message={error} />
      <BallKeypad balls={values.breakBalls} updateValues={updateValues} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
  field: { width: 88 },
  input: {
    paddingVertical: 0,
    textAlign: 'center',
    fontFamily: fonts.display,
    fontSize: 30,
    color: colors.accent,
  },
  invalid: { color: colors.danger },
});
