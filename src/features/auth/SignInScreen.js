import Mail from 'lucide-react-native/icons/mail';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { FieldError } from '../../components/FieldError.js';
import { Column, Row } from '../../components/Layout.js';
import { Logo } from '../../components/Logo.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useServices } from '../../services/ServicesContext.js';
import { spacing } from '../../theme/tokens.js';

import { CredentialFields } from './CredentialFields.js';
import { useAuthState } from './useAuthState.js';
import { useSignInForm } from './useSignInForm.js';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { push } = useServices();
  const { hasSignInExpired } = useAuthState();
  const isKeyboardVisible = useIsKeyboardVisible();
  const form = useSignInForm();
  const openWithEmail = (routeName) =>
    navigation.navigate(routeName, { email: form.emailProps.value });

  // Sign-out, deletion and an expired sign-in all end here, and none may leave reminders for the
  // next account. A failed cancellation is repeated at the next launch.
  useEffect(() => {
    push.cancelAll().catch(() => {});
  }, [push]);

  return (
    <Screen>
      <Column justify="center" style={styles.content}>
        {!isKeyboardVisible && (
          <Column style={styles.logo}>
            <Logo />
          </Column>
        )}
        {hasSignInExpired && <Banner color="accent" message={t('auth.signInExpired')} />}
        <CredentialFields
          emailProps={form.emailProps}
          passwordProps={{ ...form.passwordProps, onSubmitEditing: form.signIn }}
        />
        <Button
          variant="link"
          isCompact
          label={t('auth.forgotPassword')}
          style={styles.forgotPassword}
          onPress={() => openWithEmail('ForgotPassword')}
        />
        <FieldError message={form.formError} />
        <Button label={t('auth.signIn')} isLoading={form.isSigningIn} onPress={form.signIn} />
        <Button
          variant="secondary"
          icon={Mail}
          label={t('auth.requestCode')}
          isLoading={form.isRequestingCode}
          onPress={form.requestCode}
        />
      </Column>
      <Row gap="none" justify="center" shouldWrap>
        <Text color="textSecondary">{t('auth.newHere')}</Text>
        <Button
          variant="link"
          isCompact
          label={t('auth.createAccount')}
          onPress={() => openWithEmail('SignUp')}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  logo: { flexGrow: 0.25, justifyContent: 'center' },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
