import { PLAN_GENERATION_TIMEOUT_SECONDS } from '@baulkline/domain';

import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useGetRequestLocale } from '../../i18n/useLocale.js';
import { useServices } from '../../services/ServicesContext.js';
import { useSync } from '../../sync/SyncProvider.js';
import { pullWithdrawnConsent } from '../ai/pullWithdrawnConsent.js';
import { useEnsureAiConsent } from '../ai/useEnsureAiConsent.js';

// The margin covers a cold start, which the function's own timeout does not count.
const TIMEOUT_MS = (PLAN_GENERATION_TIMEOUT_SECONDS + 15) * 1000;

/** Returns an async action that takes the form's output. The server owns the only retry. */
export function useGeneratePlan(onGenerated) {
  const { callables } = useServices();
  const { engine } = useSync();
  const ensureAiConsent = useEnsureAiConsent();
  const getRequestLocale = useGetRequestLocale();
  return useAsyncAction(async (settings) => {
    if (!(await ensureAiConsent())) {
      return;
    }
    try {
      await engine.flushOutbox();
      const request = { ...settings, ...getRequestLocale() };
      onGenerated(await callables.call('generatePlan', request, { timeoutMs: TIMEOUT_MS }));
    } catch (failure) {
      await pullWithdrawnConsent(engine, failure);
      throw failure;
    }
  });
}
