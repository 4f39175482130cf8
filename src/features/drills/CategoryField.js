import { CATEGORIES } from '@baulkline/domain';

import { ChipGroup } from '../../components/Chip.js';
import { FieldFrame } from '../../components/Field.js';
import { useTranslation } from '../../i18n/useTranslation.js';

/** Edits the `category` value of a `useForm` form. */
export function CategoryField({ form, hint }) {
  const { t } = useTranslation();
  const label = t('drills.form.category');
  return (
    <FieldFrame label={label} hint={hint} error={form.getError('category')}>
      <ChipGroup
        label={label}
        options={CATEGORIES.map((value) => ({ value, label: t(`common.categories.${value}`) }))}
        value={form.values.category}
        onChange={(category) => form.setValue('category', category)}
      />
    </FieldFrame>
  );
}
