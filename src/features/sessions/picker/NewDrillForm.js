import {
  CATEGORIES,
  DEFAULT_TARGET_ATTEMPTS,
  loggerDrillSchema,
  normalizeSearchText,
} from '@baulkline/domain';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button.js';
import { ChipGroup } from '../../../components/Chip.js';
import { Field, FieldFrame } from '../../../components/Field.js';
import { FieldError } from '../../../components/FieldError.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useForm } from '../../../hooks/useForm.js';
import { useFailureMessage } from '../../../i18n/useFailureMessage.js';
import { createId } from '../../../services/createId.js';
import { useSync } from '../../../sync/SyncProvider.js';
import { useLibraryDrills } from '../../drills/useDrills.js';

/** Returns a function that resolves to the library's drill with these fields, saving it if new. */
function useFindOrCreateDrill() {
  const { engine } = useSync();
  const libraryDrills = useLibraryDrills();
  return async ({ name, category }) => {
    // A second record with the same name would split the drill's history.
    const existingDrill = libraryDrills.find(
      (drill) =>
        drill.category === category &&
        normalizeSearchText(drill.name) === normalizeSearchText(name),
    );
    if (existingDrill) {
      return existingDrill;
    }
    const record = {
      id: createId(),
      name,
      category,
      description: '',
      targetAttempts: DEFAULT_TARGET_ATTEMPTS,
      catalogId: null,
      balls: null,
    };
    await engine.saveRecords([{ collection: 'drills', record }]);
    return record;
  };
}

export function NewDrillForm({ initialName, onCreate, onBack }) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const findOrCreateDrill = useFindOrCreateDrill();
  const form = useForm({
    schema: loggerDrillSchema,
    namespace: 'sessions',
    initialValues: { name: initialName, category: null },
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
        label={t('sessions.picker.name')}
        autoFocus={initialName === ''}
        enterKeyHint="done"
        {...form.getFieldProps('name')}
      />
      <FieldFrame
        label={t('sessions.picker.category')}
        hint={t('sessions.picker.newHint')}
        error={form.getError('category')}
      >
        <ChipGroup
          label={t('sessions.picker.category')}
          options={CATEGORIES.map((value) => ({ value, label: t(`common.categories.${value}`) }))}
          value={form.values.category}
          onChange={(category) => form.setValue('category', category)}
        />
      </FieldFrame>
    </Screen>
  );
}
