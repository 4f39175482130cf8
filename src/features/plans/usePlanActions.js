import {
  canRestoreSkippedSession,
  getPlanDayDate,
  getWeeklyCapMinutes,
  listSessionMoves,
} from '@baulkline/domain';
import Archive from 'lucide-react-native/icons/archive';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Flag from 'lucide-react-native/icons/flag';

import { useDialog } from '../../components/DialogProvider.js';
import { useToast } from '../../components/ToastProvider.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { createFailure } from '../../services/failures.js';
import { playHaptic } from '../../services/haptics.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useProfile } from '../../sync/useRecords.js';

import { createPlannedSessionChanges } from './createPlannedSessionChanges.js';
import { useReportPlan } from './useReportPlan.js';

/** What a player can do to a saved `plan`. Everything but a report works offline. */
export function usePlanActions(plan, { onMoved }) {
  const { t } = useTranslation();
  const { formatDate, formatMinutes, formatRelativeDate } = useFormat();
  const { store, engine } = useSync();
  const { weeklyHours } = useProfile();
  const today = useToday();
  const dialog = useDialog();
  const showToast = useToast();
  const reportPlan = useReportPlan();

  async function setSessionStatus(session, status) {
    await engine.saveRecords(createPlannedSessionChanges(store, session.id, { status }));
    playHaptic('light');
  }

  async function restoreSession(session) {
    if (!canRestoreSkippedSession({ plan, session, weeklyHours })) {
      throw createFailure('over-weekly-cap', `Session ${session.id} exceeds ${weeklyHours} hours`);
    }
    await setSessionStatus(session, 'pending');
  }

  function describeMove(move) {
    const delayedCount = move.changes.length - 1;
    return {
      value: move.dayIndex,
      icon: CalendarPlus,
      label: formatRelativeDate(getPlanDayDate(plan.startDate, move.dayIndex)),
      subtitle: delayedCount > 0 ? t('plans.detail.moveDelays', { count: delayedCount }) : null,
    };
  }

  async function moveSession(session) {
    const moves = listSessionMoves({ plan, session, weeklyHours, today });
    if (moves.length === 0) {
      throw createFailure('no-free-day', `No day fits session ${session.id}`);
    }
    const dayIndex = await dialog.chooseAction({
      title: t('plans.detail.moveTitle'),
      message: t('plans.detail.moveMessage', {
        budget: formatMinutes(getWeeklyCapMinutes(plan, weeklyHours)),
      }),
      actions: moves.map(describeMove),
    });
    if (dayIndex) {
      const { changes } = moves.find((move) => move.dayIndex === dayIndex);
      await engine.saveRecords(
        changes.map((record) => ({ collection: 'plannedSessions', record })),
      );
      const date = getPlanDayDate(plan.startDate, dayIndex);
      showToast({ message: t('plans.detail.moved', { date: formatDate(date, 'long') }) });
      onMoved(date);
    }
  }

  async function archivePlan() {
    const isConfirmed = await dialog.confirm({
      title: t('plans.detail.archiveTitle'),
      message: t('plans.detail.archiveMessage'),
      confirmLabel: t('plans.detail.archiveConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const record = { id: plan.id, status: 'archived' };
      await engine.saveRecords([{ collection: 'plans', record }]);
      showToast({ message: t('plans.detail.archived') });
    }
  }

  async function openMenu() {
    const archiveAction = { value: 'archive', label: t('plans.detail.archive'), icon: Archive };
    const reportAction = { value: 'report', label: t('ai.report'), icon: Flag };
    const choice = await dialog.chooseAction({
      title: plan.title,
      actions: plan.status === 'archived' ? [reportAction] : [archiveAction, reportAction],
    });
    if (choice === 'archive') {
      await archivePlan();
    } else if (choice === 'report') {
      await reportPlan(plan);
    }
  }

  return {
    skipSession: useToastAction((session) => setSessionStatus(session, 'skipped'), 'plans').run,
    restoreSession: useToastAction(restoreSession, 'plans').run,
    moveSession: useToastAction(moveSession, 'plans').run,
    openMenu: useToastAction(openMenu, 'plans').run,
  };
}
