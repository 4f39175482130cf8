import { checkInFormSchema } from '@baulkline/domain';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { useDialog } from '../../components/DialogProvider.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { useToast } from '../../components/ToastProvider.js';
import { useDiscardGuard } from '../../components/useDiscardGuard.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useForm } from '../../hooks/useForm.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { playHaptic } from '../../services/haptics.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useRecord } from '../../sync/useRecords.js';

import { CheckInFields } from './CheckInFields.js';

/** Route params: `{ checkInId }`. */
export function CheckInEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormat();
  const { engine } = useSync();
  const dialog = useDialog();
  const showToast = useToast();
  // The form keeps the version that it opened with, in case another phone deletes the record.
  const [checkIn] = useState(useRecord('checkIns', route.params.checkInId));
  const { score, mood, note } = checkIn;
  const form = useForm({
    schema: checkInFormSchema,
    initialValues: { score, mood, note },
    namespace: 'mindset',
  });
  const allowLeaving = useDiscardGuard(form.isDirty);

  async function saveAndClose(record, message) {
    await engine.saveRecords([{ collection: 'checkIns', record }]);
    playHaptic('success');
    showToast({ message });
    allowLeaving();
    navigation.goBack();
  }

  const save = useToastAction(async () => {
    const fields = form.validate();
    if (fields) {
      await saveAndClose({ ...checkIn, ...fields }, t('mindset.checkIn.updated'));
    }
  });

  const remove = useToastAction(async () => {
    const isConfirmed = await dialog.confirm({
      title: t('mindset.checkIn.deleteTitle'),
      message: t('mindset.checkIn.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveAndClose({ id: checkIn.id, isDeleted: true }, t('mindset.checkIn.deleted'));
    }
  });

  return (
    <Screen
      title={t('mindset.checkIn.editTitle')}
      headerTrailing={
        <IconButton
          icon={Trash2}
          color="danger"
          label={t('mindset.checkIn.delete')}
          onPress={remove.run}
        />
      }
      footer={<Button label={t('mindset.checkIn.saveChanges')} onPress={save.run} />}
    >
      <Card>
        <CheckInFields
          hint={`${formatRelativeDate(checkIn.date)}, ${formatTime(checkIn.createdAt)}`}
          values={form.values}
          getError={form.getError}
          onChange={form.setValue}
        />
      </Card>
    </Screen>
  );
}
