import {
  filterSessionsByPeriod,
  getMaxPlanLength,
  LEVEL_PRIORITY_CATEGORIES,
  planFormSchema,
  summarizeSessions,
  validateFields,
} from '@baulkline/domain';
import { useMemo, useState } from 'react';

import { useForm } from '../../hooks/useForm.js';
import { useToday } from '../../hooks/useToday.js';
import { useProfile } from '../../sync/useRecords.js';
import { useLoggedSessions } from '../sessions/useLoggedSessions.js';

const SUGGESTION_DAY_COUNT = 30;
const DEFAULT_SETTINGS = {
  lengthDays: 14,
  sessionsPerWeek: 3,
  focus: ['potting', 'breakbuilding'],
};

function useWeakestCategory() {
  const sessions = useLoggedSessions();
  const today = useToday();
  return useMemo(() => {
    const recentSessions = filterSessionsByPeriod(sessions, today, SUGGESTION_DAY_COUNT);
    return summarizeSessions(recentSessions).weakestCategory;
  }, [sessions, today]);
}

function createInitialValues({ params, level, weakestCategory, today }) {
  const { lengthDays, sessionsPerWeek, focus } = { ...DEFAULT_SETTINGS, ...params };
  // A tournament that is already under way cannot be a target.
  const targetDate = params?.targetDate >= today ? params.targetDate : null;
  const suggestedFocus = weakestCategory ? [weakestCategory] : LEVEL_PRIORITY_CATEGORIES[level];
  return {
    lengthDays: String(targetDate ? getMaxPlanLength(today, targetDate) : lengthDays),
    sessionsPerWeek,
    focus: suggestedFocus.length > 0 ? suggestedFocus : focus,
    targetDate,
  };
}

/**
 * The generator's form. `params` may preset `targetDate`, `lengthDays` and `sessionsPerWeek`.
 * `settings` is the valid output so far, or null.
 */
export function usePlanForm(params) {
  const today = useToday();
  const { level } = useProfile();
  const weakestCategory = useWeakestCategory();
  const [isLengthCapped, setIsLengthCapped] = useState(false);
  const form = useForm({
    schema: planFormSchema,
    initialValues: createInitialValues({ params, level, weakestCategory, today }),
    namespace: 'plans',
  });
  const { focus, targetDate } = form.values;
  const maxLengthDays = Math.max(1, getMaxPlanLength(today, targetDate));

  return {
    ...form,
    settings: validateFields(planFormSchema, form.values).output,
    weakestCategory,
    maxLengthDays,
    isLengthCapped,

    setLengthText(text) {
      const isTooLong = /^\d+$/.test(text.trim()) && Number(text) > maxLengthDays;
      setIsLengthCapped(isTooLong);
      form.setValue('lengthDays', isTooLong ? String(maxLengthDays) : text);
    },

    setTargetDate(date) {
      setIsLengthCapped(false);
      form.setValue('targetDate', date);
      if (date) {
        form.setValue('lengthDays', String(getMaxPlanLength(today, date)));
      }
    },

    toggleFocus(category) {
      const otherCategories = focus.filter((other) => other !== category);
      form.setValue('focus', focus.includes(category) ? otherCategories : [...focus, category]);
    },
  };
}
