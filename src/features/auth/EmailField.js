import { Field } from '../../components/Field.js';
import { useTranslation } from '../../i18n/useTranslation.js';

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <Field
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
