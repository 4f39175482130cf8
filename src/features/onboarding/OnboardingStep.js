import { profileSchema } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import * as v from 'valibot';

import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Layout.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useValidation } from '../../hooks/useForm.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { spacing } from '../../theme/tokens.js';
import { FormIntro } from '../auth/FormIntro.js';

/** Shows `steps[index]` of the profile `form`. It validates only that step's fields. */
export function OnboardingStep({ steps, index, form, isSaving, onFinish }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const { name, fieldNames, Content } = steps[index];
  const nextStep = steps[index + 1];
  const { validate, getError } = useValidation({
    schema: v.pick(profileSchema, fieldNames),
    values: form.values,
    namespace: 'onboarding',
  });
  const stepLabel = t('onboarding.step', { number: index + 1, total: steps.length });

  function submitStep() {
    if (!validate()) {
      scrollRef.current.scrollTo({ y: 0 });
    } else if (nextStep) {
      Keyboard.dismiss();
      navigation.navigate(nextStep.name);
    } else {
      onFinish();
    }
  }

  const header = (
    <Row style={styles.header}>
      {index > 0 && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          style={styles.back}
          onPress={() => navigation.goBack()}
        />
      )}
      <ProgressBar
        fraction={(index + 1) / steps.length}
        label={stepLabel}
        style={styles.progress}
      />
    </Row>
  );
  const submitLabel = t(nextStep ? 'common.continue' : 'onboarding.finish');
  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      footer={<Button label={submitLabel} isLoading={isSaving} onPress={submitStep} />}
    >
      <Text variant="overline" color="textSecondary">
        {stepLabel}
      </Text>
      <FormIntro
        title={t(`onboarding.steps.${name}.title`)}
        message={t(`onboarding.steps.${name}.message`)}
      />
      <Content form={{ ...form, getError }} onSubmit={submitStep} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.screen },
  back: { marginLeft: -spacing.md },
  progress: { flex: 1 },
});
