import { areSessionValuesEqual, toSessionValues } from '@baulkline/domain';
import { useState } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useDiscardGuard } from '../../components/useDiscardGuard.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { SessionForm } from './form/SessionForm.js';
import { useSaveSession } from './useSaveSession.js';

/** Edits a copy of `route.params.session` in its own state, so the stored draft is unaffected. */
export function SessionEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { session } = route.params;
  const today = useToday();
  const saveSession = useSaveSession();
  const initialValues = toSessionValues(session);
  const [values, setValues] = useState(initialValues);
  const allowLeaving = useDiscardGuard(!areSessionValuesEqual(values, initialValues));

  async function saveChanges(fields) {
    await saveSession({ ...session, ...fields });
    allowLeaving();
    navigation.goBack();
  }

  return (
    <SessionForm
      header={<ScreenHeader title={t('sessions.editTitle')} />}
      values={values}
      // After travelling west, a valid session can be dated later than the phone's today.
      maxDate={session.date > today ? session.date : today}
      saveLabel={t('sessions.saveChanges')}
      updateValues={setValues}
      onSave={saveChanges}
    />
  );
}
