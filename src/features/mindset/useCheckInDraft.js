import { checkInFormSchema } from '@baulkline/domain';
import { Keyboard } from 'react-native';

import { useToast } from '../../components/ToastProvider.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useValidation } from '../../hooks/useForm.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { createId } from '../../services/createId.js';
import { playHaptic } from '../../services/haptics.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useLocalValue } from '../../sync/useLocalValue.js';

const INITIAL_SELECTION = { score: 5, mood: null };

/** A new check-in, kept on the phone until it is saved. `tournamentId` is null for a daily one. */
export function useCheckInDraft(tournamentId) {
  const { t } = useTranslation();
  const { engine } = useSync();
  const showToast = useToast();
  const today = useToday();
  const scope = tournamentId ?? 'daily';
  const [selection, setSelection] = useLocalValue(`mindset/checkInSelection/${scope}`);
  // Sign-out asks before it erases a "draft/" value, so only typed text is stored under one.
  const [note, setNote] = useLocalValue(`draft/mindset/checkInNote/${scope}`);
  const values = { ...INITIAL_SELECTION, ...selection, note: note ?? '' };
  const validation = useValidation({ schema: checkInFormSchema, values, namespace: 'mindset' });

  function discard() {
    validation.hideErrors();
    setSelection(undefined);
    setNote(undefined);
  }

  function setValue(name, value) {
    if (name === 'note') {
      setNote(value || undefined);
    } else {
      setSelection((current) => ({ ...current, [name]: value }));
    }
  }

  const save = useToastAction(async () => {
    const fields = validation.validate();
    if (!fields) {
      playHaptic('error');
      return;
    }
    const context = tournamentId ? 'pretournament' : 'daily';
    const record = { id: createId(), date: today, ...fields, context, tournamentId };
    await engine.saveRecords([{ collection: 'checkIns', record }]);
    discard();
    Keyboard.dismiss();
    playHaptic('success');
    showToast({ message: t('mindset.checkIn.saved') });
  });

  return {
    values,
    isStarted: selection !== undefined || note !== undefined,
    getError: validation.getError,
    setValue,
    start: () => setSelection(INITIAL_SELECTION),
    discard,
    save: save.run,
  };
}
