import { findCatalogDrill, MAX_DRILL_ATTEMPTS } from '@baulkline/domain';

import { OfflineBanner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Field } from '../../components/Field.js';
import { FieldError } from '../../components/FieldError.js';
import { Screen } from '../../components/Screen.js';
import { Stepper } from '../../components/Stepper.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { CategoryField } from './CategoryField.js';
import { DiagramField } from './DiagramField.js';
import { useDrillForm } from './useDrillForm.js';

export function DrillFormScreen({ route }) {
  const { t } = useTranslation();
  const drillId = route.params?.drillId;
  const { form, catalogId, saveDrill } = useDrillForm(drillId);
  const footer = (
    <>
      <FieldError message={form.hasErrors && t('common.checkFields')} />
      <Button label={t('drills.form.save')} onPress={saveDrill} />
    </>
  );
  return (
    <Screen title={t(drillId ? 'drills.form.editTitle' : 'drills.newDrill')} footer={footer}>
      <OfflineBanner message={t('drills.form.offline')} />
      <Field label={t('drills.form.name')} {...form.getFieldProps('name')} />
      {/* Plans count a catalogue drill towards its own category, so that one is fixed. */}
      {catalogId === null && <CategoryField form={form} />}
      <Field
        label={t('drills.form.description')}
        placeholder={t('drills.form.descriptionPlaceholder')}
        multiline
        {...form.getFieldProps('description')}
      />
      <Stepper
        label={t('drills.form.targetAttempts')}
        minimum={1}
        maximum={MAX_DRILL_ATTEMPTS}
        {...form.getFieldProps('targetAttempts')}
      />
      <DiagramField
        value={form.values.balls}
        catalogLayout={findCatalogDrill(catalogId)?.layout}
        onChange={(balls) => form.setValue('balls', balls)}
      />
    </Screen>
  );
}
