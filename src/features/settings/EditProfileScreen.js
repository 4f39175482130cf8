import { profileSchema } from '@baulkline/domain';

import { Button } from '../../components/Button.js';
import { FieldError } from '../../components/FieldError.js';
import { Screen } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { useToast } from '../../components/ToastProvider.js';
import { useDiscardGuard } from '../../components/useDiscardGuard.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useForm } from '../../hooks/useForm.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { playHaptic } from '../../services/haptics.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useProfile } from '../../sync/useRecords.js';
import { CityFields } from '../onboarding/CityFields.js';
import { GameFields } from '../onboarding/GameFields.js';
import { NameField } from '../onboarding/NameField.js';

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { userId, engine } = useSync();
  const showToast = useToast();
  const profile = useProfile();
  const form = useForm({ schema: profileSchema, initialValues: profile, namespace: 'onboarding' });
  const allowLeaving = useDiscardGuard(form.isDirty);
  const save = useToastAction(async () => {
    const fields = form.validate();
    if (fields) {
      await engine.saveRecords([{ collection: 'profiles', record: { id: userId, ...fields } }]);
      playHaptic('success');
      showToast({ message: t('settings.profileSaved') });
      allowLeaving();
      navigation.goBack();
    }
  });
  const footer = (
    <>
      {form.hasErrors && <FieldError message={t('common.checkFields')} />}
      <Button label={t('common.save')} isLoading={save.isPending} onPress={save.run} />
    </>
  );
  return (
    <Screen title={t('settings.editProfile')} footer={footer}>
      <NameField form={form} />
      <CityFields form={form} />
      <SectionTitle title={t('onboarding.level')} />
      <GameFields form={form} />
    </Screen>
  );
}
