import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { Field } from '../../components/Field.js';
import { FieldError } from '../../components/FieldError.js';
import { IconButton } from '../../components/IconButton.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useForm } from '../../hooks/useForm.js';
import { useFailureMessage } from '../../i18n/useFailureMessage.js';

export function CredentialsForm({ schema, passwordAutoComplete, submitLabel, onSubmit }) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage('auth');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const form = useForm({ schema, initialValues: { email: '', password: '' } });
  const submit = useAsyncAction(async () => {
    const credentials = form.validate();
    if (credentials) {
      await onSubmit(credentials);
    }
  });
  return (
    <>
      <Field
        label={t('auth.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        {...form.getFieldProps('email')}
      />
      <Field
        label={t('auth.password')}
        autoComplete={passwordAutoComplete}
        autoCapitalize="none"
        secureTextEntry={!isPasswordVisible}
        onSubmitEditing={submit.run}
        trailing={
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            color="textSecondary"
            label={t(isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
        {...form.getFieldProps('password')}
      />
      <FieldError message={getFailureMessage(submit.error)} />
      <Button label={submitLabel} isLoading={submit.isPending} onPress={submit.run} />
    </>
  );
}
