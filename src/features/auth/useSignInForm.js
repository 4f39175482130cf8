import { emailFormSchema, signInSchema } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../services/ServicesContext.js';

import { useAuthForm } from './useAuthForm.js';
import { useSignInCode } from './useSignInCode.js';

/** Two forms share the e-mail field: signing in needs the password too, and a code does not. */
export function useSignInForm() {
  const { auth } = useServices();
  const navigation = useNavigation();
  const { requestCode } = useSignInCode();
  const passwordForm = useAuthForm({
    schema: signInSchema,
    initialValues: { email: '', password: '' },
    onSubmit: auth.signIn,
  });
  const codeForm = useAuthForm({
    schema: emailFormSchema,
    initialValues: { email: '' },
    onSubmit: async ({ email }) =>
      navigation.navigate('SignInCode', { delivery: await requestCode(email) }),
  });
  const emailBindings = [passwordForm, codeForm].map((form) => form.getFieldProps('email'));

  return {
    emailProps: {
      value: passwordForm.values.email,
      error: emailBindings.find(({ error }) => error)?.error,
      onChangeText: (text) => emailBindings.forEach(({ onChangeText }) => onChangeText(text)),
    },
    passwordProps: passwordForm.getFieldProps('password'),
    formError: passwordForm.formError ?? codeForm.formError,
    isSigningIn: passwordForm.isPending,
    isRequestingCode: codeForm.isPending,
    signIn() {
      codeForm.clearErrors();
      passwordForm.submit();
    },
    requestCode() {
      passwordForm.clearErrors();
      codeForm.submit();
    },
  };
}
