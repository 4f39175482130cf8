import { DEFAULT_TARGET_ATTEMPTS, drillFormSchema } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useToast } from '../../components/ToastProvider.js';
import { useDiscardGuard } from '../../components/useDiscardGuard.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useForm } from '../../hooks/useForm.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { createId } from '../../services/createId.js';
import { playHaptic } from '../../services/haptics.js';
import { useSync } from '../../sync/SyncProvider.js';

import { useGetDrill } from './useDrills.js';

function getInitialValues(drill) {
  return {
    name: drill?.name ?? '',
    description: drill?.description ?? '',
    category: drill?.category ?? null,
    targetAttempts: String(drill?.targetAttempts ?? DEFAULT_TARGET_ATTEMPTS),
    balls: drill?.record.balls ?? null,
  };
}

/** The form of the library drill `drillId`, or of a new drill when it is undefined. */
export function useDrillForm(drillId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { engine } = useSync();
  const showToast = useToast();
  const drill = useGetDrill()(drillId);
  // Fixed at the first render, so that two taps save one drill, and so that the input survives
  // a deletion that arrives from another phone.
  const [{ id, catalogId }] = useState(() => drill?.record ?? { id: createId(), catalogId: null });
  const [initialValues] = useState(() => getInitialValues(drill));
  const form = useForm({ schema: drillFormSchema, namespace: 'drills', initialValues });
  const allowLeaving = useDiscardGuard(form.isDirty);

  const save = useToastAction(async () => {
    const fields = form.validate();
    if (!fields) {
      playHaptic('error');
      return;
    }
    await engine.saveRecords([{ collection: 'drills', record: { ...fields, id, catalogId } }]);
    playHaptic('success');
    showToast({ message: t('drills.form.saved') });
    allowLeaving();
    if (drillId) {
      navigation.goBack();
    } else {
      navigation.replace('DrillDetail', { drillId: id });
    }
  });

  return { form, catalogId, saveDrill: save.run };
}
