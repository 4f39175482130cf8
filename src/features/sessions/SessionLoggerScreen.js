import { createSessionFormSchema, MAX_DRILL_ATTEMPTS } from '@baulkline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DateField } from '../../components/DateField.js';
import { useDialog } from '../../components/DialogProvider.js';
import { Field } from '../../components/Field.js';
import { Row } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { SliderField } from '../../components/SliderField.js';
import { Stepper } from '../../components/Stepper.js';
import { Text } from '../../components/Text.js';
import { useToast } from '../../components/ToastProvider.js';
import { useDiscardGuard } from '../../components/useDiscardGuard.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useForm } from '../../hooks/useForm.js';
import { useToday } from '../../hooks/useToday.js';
import { createId } from '../../services/createId.js';
import { playHaptic } from '../../services/haptics.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useRecord } from '../../sync/useRecords.js';
import { useCatalogDrills, useGetDrill } from '../drills/useDrills.js';
import { createPlannedSessionChanges } from '../plans/createPlannedSessionChanges.js';

const HALF_WIDTH = { flex: 1 };

function createEmptyResult({ id, name, category }) {
  return { drillId: id, name, category, attempts: '0', successes: '0' };
}

export function SessionLoggerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { store, engine } = useSync();
  const today = useToday();
  const dialog = useDialog();
  const showToast = useToast();
  const getDrill = useGetDrill();
  const catalogDrills = useCatalogDrills();
  const plannedSessionId = route.params?.plannedSessionId ?? null;
  const plannedSession = useRecord('plannedSessions', plannedSessionId);
  const [id] = useState(createId);
  const form = useForm({
    schema: createSessionFormSchema(today),
    namespace: 'sessions',
    initialValues: {
      date: today,
      minutes: String(plannedSession?.minutes ?? 60),
      results: (plannedSession?.drills ?? []).map(({ catalogId }) =>
        createEmptyResult(getDrill(catalogId)),
      ),
      highestBreak: '',
      confidence: 5,
      notes: '',
    },
  });
  const { results } = form.values;
  const allowLeaving = useDiscardGuard(form.isDirty);

  const save = useToastAction(async () => {
    const fields = form.validate();
    if (fields) {
      await engine.saveRecords([
        { collection: 'loggedSessions', record: { ...fields, id, plannedSessionId } },
        ...createPlannedSessionChanges(store, plannedSessionId, {
          status: 'done',
          loggedSessionId: id,
        }),
      ]);
      playHaptic('success');
      showToast({ message: t('sessions.saved') });
      allowLeaving();
      navigation.goBack();
    }
  });

  async function addDrill() {
    const actions = catalogDrills.map((drill) => ({ value: drill.id, label: drill.name }));
    const drillId = await dialog.chooseAction({ title: t('sessions.addDrill'), actions });
    if (drillId) {
      form.setValue('results', [...results, createEmptyResult(getDrill(drillId))]);
    }
  }

  function renderStepper(index, name) {
    const setCount = (text) =>
      form.setValue(
        'results',
        results.map((result, other) => (other === index ? { ...result, [name]: text } : result)),
      );
    return (
      <Stepper
        label={t(`sessions.${name}`)}
        maximum={MAX_DRILL_ATTEMPTS}
        value={results[index][name]}
        error={form.getError(`results.${index}.${name}`)}
        onChangeText={setCount}
        style={HALF_WIDTH}
      />
    );
  }

  return (
    <Screen
      title={t('sessions.title')}
      footer={<Button label={t('sessions.save')} onPress={save.run} />}
    >
      <OfflineBanner message={t('sessions.offline')} />
      <Row align="flex-start">
        <DateField
          label={t('sessions.date')}
          value={form.values.date}
          maxDate={today}
          onChange={(date) => form.setValue('date', date)}
          style={HALF_WIDTH}
        />
        <Field
          label={t('sessions.minutes')}
          inputMode="numeric"
          style={HALF_WIDTH}
          {...form.getFieldProps('minutes')}
        />
      </Row>
      {results.map((result, index) => (
        <Card key={index}>
          <Text variant="strong">{result.name}</Text>
          <Row gap="lg" align="flex-start">
            {renderStepper(index, 'successes')}
            {renderStepper(index, 'attempts')}
          </Row>
        </Card>
      ))}
      <Button variant="secondary" label={t('sessions.addDrill')} onPress={addDrill} />
      <Field
        label={t('sessions.highestBreak')}
        inputMode="numeric"
        {...form.getFieldProps('highestBreak')}
      />
      <Card>
        <SliderField
          label={t('sessions.confidence')}
          value={form.values.confidence}
          onChange={(value) => form.setValue('confidence', value)}
        />
      </Card>
      <Field label={t('sessions.notes')} multiline {...form.getFieldProps('notes')} />
    </Screen>
  );
}
