import { PEP_TALK_TIMEOUT_SECONDS } from '@baulkline/domain';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useGetRequestLocale } from '../../i18n/useLocale.js';
import { playHaptic } from '../../services/haptics.js';
import { useServices } from '../../services/ServicesContext.js';
import { useSync } from '../../sync/SyncProvider.js';
import { pullWithdrawnConsent } from '../ai/pullWithdrawnConsent.js';
import { useEnsureAiConsent } from '../ai/useEnsureAiConsent.js';

import { useUpdatePreparation } from './usePreparation.js';

const TIMEOUT_MS = PEP_TALK_TIMEOUT_SECONDS * 1000;

/** `run` asks prePep for a talk and keeps it. `isGenerating` excludes the wait for consent. */
export function usePepTalkRequest(tournamentId) {
  const { callables } = useServices();
  const { engine } = useSync();
  const ensureAiConsent = useEnsureAiConsent();
  const getRequestLocale = useGetRequestLocale();
  const updatePreparation = useUpdatePreparation(tournamentId);
  const [isGenerating, setIsGenerating] = useState(false);

  const { run, error } = useAsyncAction(async () => {
    if (!(await ensureAiConsent())) {
      return;
    }
    setIsGenerating(true);
    try {
      // The server reads the saved tournament and the last check-in, which may be in the outbox.
      // The talk is stored with the whole preparation, so the pull brings other phones' ticks first.
      await engine.synchronize();
      const request = { tournamentId, ...getRequestLocale() };
      const { text } = await callables.call('prePep', request, { timeoutMs: TIMEOUT_MS });
      await updatePreparation(() => ({ pepTalk: text }));
      playHaptic('success');
      AccessibilityInfo.announceForAccessibility(text);
    } catch (failure) {
      await pullWithdrawnConsent(engine, failure);
      throw failure;
    } finally {
      setIsGenerating(false);
    }
  });

  return { run, error, isGenerating };
}
