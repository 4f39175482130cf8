import { DEFAULT_TARGET_ATTEMPTS, drillFormSchema, normalizeSearchText } from '@baulkline/domain';

import { Button } from '../../../components/Button.js';
import { Field } from '../../../components/Field.js';
import { FieldError } from '../../../components/FieldError.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useForm } from '../../../hooks/useForm.js';
import { useFailureMessage } from '../../../i18n/useFailureMessage.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { createId } from '../../../services/createId.js';
import { useSync } from '../../../sync/SyncProvider.js';
import { CategoryField } from '../../drills/CategoryField.js';
import { useLibraryDrills } from '../../drills/useDrills.js';

const DEFAULT_VALUES = {
  description: '',
  targetAttempts: String(DEFAULT_TARGET_ATTEMPTS),
  balls: null,
};

/** Returns a function that resolves to the library's drill with these fields, saving it if new. */
function useFindOrCreateDrill() {
  const { engine } = useSync();
  const libraryDrills = useLibraryDrills();
  return async (fields) => {
    // A second record with the same name would split the drill's history.
    const existingDrill = libraryDrills.find(
      (drill) =>
        drill.category === fields.category &&
        normalizeSearchText(drill.name) === normalizeSearchText(fields.name),
    );
    if (existingDrill) {
      return existingDrill;
    }
    const record = { ...fields, id: createId(), catalogId: null };
    await engine.saveRecords([{ collection: 'drills', record }]);
    return record;
  };
}

/** `initialValues` is `{ name, category }`, taken from the picker's filters. */
export function NewDrillForm({ initialValues, onCreate, onBack }) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const findOrCreateDrill = useFindOrCreateDrill();
  const form = useForm({
    schema: drillFormSchema,
    namespace: 'drills',
    initialValues: { ...DEFAULT_VALUES, ...initialValues },
  });
  const create = useAsyncAction(async () => {
    const fields = form.validate();
    if (fields) {
      onCreate(await findOrCreateDrill(fields));
    }
  });

  // The picker's modal covers toasts, so a failure is shown inline.
  const footer = (
    <>
      <FieldError message={getFailureMessage(create.error)} />
      <Button label={t('sessions.picker.add')} onPress={create.run} />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={t('sessions.picker.newTitle')} onBack={onBack} />}
      footer={footer}
    >
      <Field
        label={t('drills.form.name')}
        autoFocus={initialValues.name === ''}
        enterKeyHint="done"
        {...form.getFieldProps('name')}
      />
      <CategoryField form={form} hint={t('sessions.picker.newHint')} />
    </Screen>
  );
}
