import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';

import { Banner, OfflineBanner } from '../../components/Banner.js';
import { FieldError } from '../../components/FieldError.js';
import { Screen } from '../../components/Screen.js';
import { useToast } from '../../components/ToastProvider.js';
import { useDiscardGuard } from '../../components/useDiscardGuard.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useFailureMessage } from '../../i18n/useFailureMessage.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { playHaptic } from '../../services/haptics.js';

import { ButtonPair } from './ButtonPair.js';
import { ListingFields } from './ListingFields.js';
import { useConfirmRemoval } from './useConfirmRemoval.js';
import { useListingForm } from './useListingForm.js';

// For each current status, the status that the secondary and the primary button save with.
const BUTTONS_BY_STATUS = {
  draft: [
    { status: 'draft', labelKey: 'listings.form.saveDraft' },
    { status: 'published', labelKey: 'listings.actions.publish' },
  ],
  published: [
    { status: 'withdrawn', labelKey: 'listings.actions.withdraw', variant: 'danger' },
    { status: 'published', labelKey: 'listings.form.saveChanges' },
  ],
  withdrawn: [
    { status: 'withdrawn', labelKey: 'listings.form.saveChanges' },
    { status: 'published', labelKey: 'listings.actions.publish' },
  ],
};

/** The route takes a `listing` to edit, a `template` to duplicate, or neither. */
export function ListingFormScreen({ navigation, route }) {
  const { listing, template } = route.params ?? {};
  const { t } = useTranslation();
  const confirmRemoval = useConfirmRemoval();
  const showToast = useToast();
  const getFailureMessage = useFailureMessage('listings');
  const { form, saveListing } = useListingForm({ listing, template });
  const allowLeaving = useDiscardGuard(form.isDirty);
  const [submittedStatus, setSubmittedStatus] = useState(null);

  const save = useAsyncAction(async (fields, status) => {
    setSubmittedStatus(status);
    await saveListing(fields, status);
    playHaptic('success');
    showToast({ message: t(`listings.toasts.${status === listing?.status ? 'saved' : status}`) });
    allowLeaving();
    navigation.popTo('MyListings', { status });
  });

  async function submitForm(status) {
    const fields = form.validate();
    const isWithdrawal = listing?.status === 'published' && status === 'withdrawn';
    if (fields && (!isWithdrawal || (await confirmRemoval('withdraw', listing)))) {
      await save.run(fields, status);
    }
  }

  const [secondary, primary] = BUTTONS_BY_STATUS[listing?.status ?? 'draft'].map(
    ({ status, labelKey, ...props }) => ({
      label: t(labelKey),
      isLoading: save.isPending && submittedStatus === status,
      onPress: () => submitForm(status),
      ...props,
    }),
  );
  const footer = (
    <>
      <FieldError
        message={form.hasErrors ? t('common.checkFields') : getFailureMessage(save.error)}
      />
      <ButtonPair secondary={secondary} primary={primary} />
    </>
  );

  return (
    <Screen title={t(listing ? 'listings.form.editTitle' : 'listings.newListing')} footer={footer}>
      <OfflineBanner message={t('listings.offline')} />
      {template && <Banner icon={Copy} color="accent" message={t('listings.form.duplicateNote')} />}
      {listing?.status === 'published' && (
        <Banner icon={Eye} color="accent" message={t('listings.form.publishedNote')} />
      )}
      <ListingFields form={form} />
    </Screen>
  );
}
