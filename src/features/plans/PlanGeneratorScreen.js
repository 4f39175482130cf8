import { useIsFocused } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Keyboard } from 'react-native';

import { Banner, OfflineBanner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FieldError } from '../../components/FieldError.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { Skeleton } from '../../components/Skeleton.js';
import { useDiscardGuard } from '../../components/useDiscardGuard.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useFailureMessage } from '../../i18n/useFailureMessage.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useProfile } from '../../sync/useRecords.js';

import { PlanGeneratorFields } from './PlanGeneratorFields.js';
import { useGeneratePlan } from './useGeneratePlan.js';
import { usePlanForm } from './usePlanForm.js';

function GeneratingState() {
  const { t } = useTranslation();
  return (
    <>
      <Card isList aria-live="polite">
        <ListRow
          icon={Sparkles}
          title={t('plans.generator.waitTitle')}
          subtitle={t('plans.generator.waitMessage')}
        />
      </Card>
      <Skeleton count={2} height={190} />
    </>
  );
}

export function PlanGeneratorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage('plans');
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { aiConsentAt } = useProfile();
  const form = usePlanForm(route.params);
  const generate = useGeneratePlan((plan) => {
    // The player may have left while the model was answering.
    if (navigation.isFocused()) {
      navigation.navigate('PlanPreview', { plan });
    }
  });
  // Under the preview this screen is removed by a save, which needs no question.
  useDiscardGuard(isFocused && (form.isDirty || generate.isPending));

  function submitForm() {
    const settings = form.validate();
    if (settings) {
      Keyboard.dismiss();
      generate.run(settings);
    }
  }

  const footer = (
    <>
      <OfflineBanner message={t('plans.generator.offline')} />
      {isOnline && generate.error && (
        <Banner color="danger" message={getFailureMessage(generate.error)} />
      )}
      <FieldError message={form.hasErrors ? t('common.checkFields') : null} />
      <Button
        label={t('plans.generator.generate')}
        icon={Sparkles}
        isDisabled={!isOnline}
        isLoading={generate.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen title={t('plans.newPlan')} footer={footer}>
      {generate.isPending && aiConsentAt ? (
        <GeneratingState />
      ) : (
        <PlanGeneratorFields form={form} />
      )}
    </Screen>
  );
}
