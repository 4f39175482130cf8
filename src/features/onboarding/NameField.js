import { Field } from '../../components/Field.js';
import { useTranslation } from '../../i18n/useTranslation.js';

/** The `displayName` of a profile `form` (see useForm). */
export function NameField({ form, ...props }) {
  const { t } = useTranslation();
  return (
    <Field
      label={t('onboarding.displayName')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      value={form.values.displayName}
      error={form.getError('displayName')}
      onChangeText={(text) => form.setValue('displayName', text)}
      {...props}
    />
  );
}
