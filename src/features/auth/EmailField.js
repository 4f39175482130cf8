import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field.js';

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
