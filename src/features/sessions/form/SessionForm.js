import {
  appendFormResult,
  createSessionFormSchema,
  getHighestBreakText,
  MAX_SESSION_DRILLS,
  validateFields,
} from '@baulkline/domain';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { OfflineBanner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { DateField } from '../../../components/DateField.js';
import { Field } from '../../../components/Field.js';
import { FieldError } from '../../../components/FieldError.js';
import { Column, Row } from '../../../components/Layout.js';
import { Screen } from '../../../components/Screen.js';
import { SliderField } from '../../../components/SliderField.js';
import { Text } from '../../../components/Text.js';
import { useToastAction } from '../../../components/useToastAction.js';
import { useValidation } from '../../../hooks/useForm.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { playHaptic } from '../../../services/haptics.js';
import { DrillPicker } from '../picker/DrillPicker.js';

import { BreakCard } from './BreakCard.js';
import { ResultCard } from './ResultCard.js';
import { useSectionScroll } from './useSectionScroll.js';

const DATE_STYLE = { flex: 4 };
const MINUTES_STYLE = { flex: 3 };

/** Maps an issue's path to its section, such as "results.2" for "results.2.attempts". */
function getSectionName(path) {
  return path === 'minutes' ? 'date' : path.split('.').slice(0, 2).join('.');
}

/** Holds the pending state, which would otherwise render the whole form twice on each save. */
function SaveButton({ label, onSave }) {
  return <Button label={label} onPress={useToastAction(onSave).run} />;
}

/** The screen that edits session `values`. `onSave` receives their validated, stored form. */
export function SessionForm({ header, values, maxDate, saveLabel, updateValues, onScore, onSave }) {
  const { t } = useTranslation();
  const { scrollRef, contentRef, createSectionRef, scrollToSection } = useSectionScroll();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const schema = createSessionFormSchema(maxDate);
  const input = { ...values, highestBreak: getHighestBreakText(values) };
  const { validate, getError, hasErrors } = useValidation({
    schema,
    values: input,
    namespace: 'sessions',
  });
  const createSetter = (name) => (value) =>
    updateValues((current) => ({ ...current, [name]: value }));

  async function submitForm() {
    const fields = validate();
    if (fields) {
      await onSave(fields);
      return;
    }
    playHaptic('error');
    const [firstInvalidPath] = Object.keys(validateFields(schema, input).issues);
    scrollToSection(getSectionName(firstInvalidPath));
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function addDrill(drill) {
    updateValues((current) =>
      current.results.some((result) => result.drillId === drill.id)
        ? current
        : appendFormResult(current, drill),
    );
  }

  const footer = (
    <>
      {hasErrors && <FieldError message={t('common.checkFields')} />}
      <SaveButton label={saveLabel} onSave={submitForm} />
    </>
  );
  return (
    <>
      <Screen header={header} footer={footer} scrollRef={scrollRef}>
        <Column ref={contentRef} collapsable={false}>
          <OfflineBanner message={t('sessions.offline')} />
          <Row ref={createSectionRef('date')} align="flex-start">
            <DateField
              label={t('sessions.date')}
              value={values.date}
              maxDate={maxDate}
              error={getError('date')}
              onChange={createSetter('date')}
              style={DATE_STYLE}
            />
            <Field
              label={t('sessions.minutes')}
              icon={Timer}
              inputMode="numeric"
              selectTextOnFocus
              value={values.minutes}
              error={getError('minutes')}
              onChangeText={createSetter('minutes')}
              style={MINUTES_STYLE}
            />
          </Row>
          {values.results.map((result, index) => (
            <View key={index} ref={createSectionRef(`results.${index}`)}>
              <ResultCard
                result={result}
                index={index}
                successesError={getError(`results.${index}.successes`)}
                attemptsError={getError(`results.${index}.attempts`)}
                updateValues={updateValues}
                onScore={onScore}
              />
            </View>
          ))}
          {values.results.length < MAX_SESSION_DRILLS ? (
            <Button
              variant="secondary"
              icon={Plus}
              label={t('sessions.addDrill')}
              onPress={openPicker}
            />
          ) : (
            <Text variant="caption" color="textSecondary" isCentered>
              {t('sessions.drillLimit', { count: MAX_SESSION_DRILLS })}
            </Text>
          )}
          <View ref={createSectionRef('highestBreak')}>
            <BreakCard
              values={values}
              error={getError('highestBreak')}
              updateValues={updateValues}
            />
          </View>
          <Card>
            <SliderField
              label={t('sessions.confidence')}
              hint={t('sessions.confidenceHint')}
              value={values.confidence}
              onChange={createSetter('confidence')}
            />
          </Card>
          <View ref={createSectionRef('notes')}>
            <Field
              label={t('sessions.notes')}
              placeholder={t('sessions.notesPlaceholder')}
              multiline
              value={values.notes}
              error={getError('notes')}
              onChangeText={createSetter('notes')}
            />
          </View>
        </Column>
      </Screen>
      {isPickerOpen && (
        <DrillPicker
          results={values.results}
          onSelect={addDrill}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
