import { createCustomItemSchema } from '@baulkline/domain';
import Plus from 'lucide-react-native/icons/plus';

import { Field } from '../../components/Field.js';
import { IconButton } from '../../components/IconButton.js';
import { useValidation } from '../../hooks/useForm.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useLocalValue } from '../../sync/useLocalValue.js';
import { spacing } from '../../theme/tokens.js';

/** Adds an item to a checklist. `onAdd({ text })` resolves to whether it was saved. */
export function CustomItemForm({ tournamentId, customItems, onAdd }) {
  const { t } = useTranslation();
  const [item = '', setItem] = useLocalValue(`draft/mindset/checklistItem/${tournamentId}`);
  const { validate, getError } = useValidation({
    schema: createCustomItemSchema(customItems),
    values: { item },
    namespace: 'mindset',
  });

  async function submitItem() {
    const fields = validate();
    if (fields && (await onAdd({ text: fields.item }))) {
      setItem(undefined);
    }
  }

  return (
    <Field
      label={t('mindset.checklist.newItem')}
      isLabelHidden
      placeholder={t('mindset.checklist.newItem')}
      value={item}
      error={getError('item')}
      returnKeyType="done"
      onChangeText={(text) => setItem(text || undefined)}
      onSubmitEditing={submitItem}
      trailing={
        <IconButton
          icon={Plus}
          color="accent"
          label={t('mindset.checklist.add')}
          onPress={submitItem}
        />
      }
      style={{ marginVertical: spacing.sm }}
    />
  );
}
