import { isDraftEmpty, recordDraftActivity } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useToast } from '../../components/ToastProvider.js';
import { useOnForeground } from '../../hooks/useOnForeground.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useSync } from '../../sync/SyncProvider.js';

import { SESSION_DRAFT_NAME } from './useDraftSummary.js';

function waitForNextFrame() {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** Holds the open draft, and stores each version of it that is not empty. */
export function useDraftEditor(initialDraft) {
  const { t } = useTranslation();
  const { store } = useSync();
  const navigation = useNavigation();
  const showToast = useToast();
  const [draft, setDraft] = useState(initialDraft);

  useEffect(() => {
    store.setValue(SESSION_DRAFT_NAME, isDraftEmpty(draft) ? undefined : draft);
  }, [draft, store]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (store.getValue(SESSION_DRAFT_NAME)) {
          showToast({ message: t('sessions.draft.kept') });
        }
      }),
    [navigation, showToast, store, t],
  );

  const updateDraft = useCallback((update) => {
    const nowMs = Date.now();
    setDraft((current) => update(recordDraftActivity(current, nowMs)));
  }, []);

  const updateValues = useCallback(
    (update) => updateDraft((current) => ({ ...current, values: update(current.values) })),
    [updateDraft],
  );

  const selectResult = useCallback(
    (scoringIndex) => updateDraft((current) => ({ ...current, scoringIndex })),
    [updateDraft],
  );

  // The timer stops after a long gap without activity, and would otherwise wait for a tap.
  useOnForeground(() => updateDraft((current) => current));

  async function removeDraftAndClose() {
    store.setValue(SESSION_DRAFT_NAME, undefined);
    // Lets the toast of a save appear before the slower render of the navigation.
    await waitForNextFrame();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return { draft, updateDraft, updateValues, selectResult, removeDraftAndClose };
}
