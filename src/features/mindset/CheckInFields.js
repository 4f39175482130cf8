import { StyleSheet, useWindowDimensions } from 'react-native';

import { Field } from '../../components/Field.js';
import { FieldError } from '../../components/FieldError.js';
import { Row } from '../../components/Layout.js';
import { SliderField } from '../../components/SliderField.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { playHaptic } from '../../services/haptics.js';

import { MoodPicker } from './MoodPicker.js';

const EMPTY_NOTE_HEIGHT = 50;

/** The score, mood and note of a check-in. With `action`, the note shrinks to sit beside it. */
export function CheckInFields({ hint, values, getError, onChange, action }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const emptyNoteStyle = [styles.emptyNote, { height: EMPTY_NOTE_HEIGHT * fontScale }];

  function selectValue(name, value) {
    playHaptic('selection');
    onChange(name, value);
  }

  return (
    <>
      <SliderField
        label={t('mindset.checkIn.question')}
        hint={hint}
        value={values.score}
        onChange={(score) => selectValue('score', score)}
      />
      <MoodPicker value={values.mood} onChange={(mood) => selectValue('mood', mood)} />
      <FieldError message={getError('mood')} />
      <Row align="flex-start" shouldWrap>
        <Field
          label={t('mindset.checkIn.note')}
          isLabelHidden={Boolean(action)}
          placeholder={t('mindset.checkIn.notePlaceholder')}
          multiline
          value={values.note}
          error={getError('note')}
          onChangeText={(note) => onChange('note', note)}
          style={styles.note}
          inputStyle={action && values.note === '' && emptyNoteStyle}
        />
        {action}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1, flexBasis: 140 },
  emptyNote: { minHeight: EMPTY_NOTE_HEIGHT, paddingTop: 15 },
});
