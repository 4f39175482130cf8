import { swapSessionDrills } from '@baulkline/domain';
import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useToast } from '../../components/ToastProvider.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { createId } from '../../services/createId.js';
import { playHaptic } from '../../services/haptics.js';

/** The player's unsaved version of `generatedPlan`, with the edits that the preview offers. */
export function usePlanDraft(generatedPlan) {
  const { t } = useTranslation();
  const showToast = useToast();
  const today = useToday();
  // Saving is idempotent by `id`, so each edit takes a new one.
  const [version, setVersion] = useState(() => ({
    id: createId(),
    sessions: generatedPlan.sessions,
  }));
  const draft = useMemo(() => {
    // A preview left open past midnight still starts today, unless a target date fixes its days.
    const { startDate, targetDate } = generatedPlan;
    const isOutdated = startDate < today && !targetDate;
    return { ...generatedPlan, ...version, startDate: isOutdated ? today : startDate };
  }, [generatedPlan, today, version]);

  function setSession(dayIndex, session) {
    const id = createId();
    setVersion(({ sessions }) => ({
      id,
      sessions: sessions
        .filter((other) => other.dayIndex !== dayIndex)
        .concat(session ?? [])
        .sort((first, second) => first.dayIndex - second.dayIndex),
    }));
  }

  function swapSession(session) {
    const drills = swapSessionDrills(draft, session);
    if (!drills) {
      showToast({ message: t('plans.preview.noSwap'), isError: true });
      return;
    }
    // The model's title described the replaced drills.
    const title = [...new Set(drills.map(({ category }) => category))]
      .map((category) => t(`common.categories.${category}`))
      .join(' · ');
    setSession(session.dayIndex, { ...session, title, drills });
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(t('plans.preview.swapped'));
  }

  function removeSession(session) {
    setSession(session.dayIndex, null);
    showToast({
      message: t('plans.preview.removed'),
      action: { label: t('common.undo'), onPress: () => setSession(session.dayIndex, session) },
    });
  }

  // A stable identity lets a swap render its own card and no other.
  return {
    draft,
    swapSession: useLatestCallback(swapSession),
    removeSession: useLatestCallback(removeSession),
  };
}
