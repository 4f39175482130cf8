import {
  codeFormSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  validateFields,
} from '@baulkline/domain';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Field } from '../../components/Field.js';
import { FieldError } from '../../components/FieldError.js';
import { Text } from '../../components/Text.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useFailureMessage } from '../../i18n/useFailureMessage.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { fonts, spacing } from '../../theme/tokens.js';

import { ResendButton } from './ResendButton.js';
import { useAuthForm } from './useAuthForm.js';
import { useSignInCode } from './useSignInCode.js';

/**
 * Takes the code of `firstDelivery` (see useSignInCode) and passes its custom token to `onToken`.
 * `submitProps` go to the Button. `shouldSubmitWhenComplete` submits on the last digit.
 */
export function CodeForm({ firstDelivery, submitProps, shouldSubmitWhenComplete, onToken }) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage('auth');
  const { requestCode, exchangeCodeForToken } = useSignInCode();
  const [delivery, setDelivery] = useState(firstDelivery);
  const { email, isNewCode, resendAtMs } = delivery;
  const form = useAuthForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    onSubmit: async ({ code }) => onToken(await exchangeCodeForToken(email, code)),
  });
  const codeProps = form.getFieldProps('code');
  const resend = useAsyncAction(async () => {
    setDelivery(await requestCode(email));
    codeProps.onChangeText('');
    form.clearErrors();
  });

  function changeCode(code) {
    codeProps.onChangeText(code);
    const { output } = validateFields(codeFormSchema, { code });
    if (output && shouldSubmitWhenComplete) {
      form.submitValues(output);
    }
  }

  return (
    <>
      <Text color="textSecondary">
        {t('auth.codeMessage', { length: SIGN_IN_CODE_LENGTH, email })}
      </Text>
      <Field
        {...codeProps}
        label={t('auth.code')}
        hint={t('auth.codeHint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
        placeholder={'–'.repeat(SIGN_IN_CODE_LENGTH)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        maxFontSizeMultiplier={1.2}
        inputStyle={styles.code}
        onChangeText={changeCode}
        onSubmitEditing={form.submit}
      />
      <FieldError message={form.formError ?? getFailureMessage(resend.error)} />
      {!isNewCode && <Banner message={t('auth.codeAlreadyRequested')} />}
      {isNewCode && delivery !== firstDelivery && (
        <Banner icon={MailCheck} color="success" message={t('auth.codeSent')} />
      )}
      <Button {...submitProps} isLoading={form.isPending} onPress={form.submit} />
      <ResendButton
        key={resendAtMs}
        resendAtMs={resendAtMs}
        variant="link"
        isLoading={resend.isPending}
        onPress={resend.run}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    paddingVertical: spacing.sm,
    fontFamily: fonts.display,
    fontSize: 34,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
