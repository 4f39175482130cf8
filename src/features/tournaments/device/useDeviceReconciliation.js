import { listDueReminders } from '@baulkline/domain';
import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useState } from 'react';

import { useToast } from '../../../components/ToastProvider.js';
import { useOnForeground } from '../../../hooks/useOnForeground.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { useServices } from '../../../services/ServicesContext.js';
import { useProfile, useRecords } from '../../../sync/useRecords.js';

import { reconcileReminders } from './reconcileReminders.js';
import { useCalendarSync } from './useCalendarSync.js';
import { useListPendingReminders } from './useListPendingReminders.js';
import { usePermission } from './usePermission.js';

/** Derives reminders and calendar events from the saved records: at launch, on foreground, on change. */
export function useDeviceReconciliation() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { push, calendar } = useServices();
  const calendarSync = useCalendarSync();
  const records = useRecords('savedTournaments');
  const { areRemindersEnabled } = useProfile();
  const listPendingReminders = useListPendingReminders();
  const pushStatus = usePermission('push').status;
  const calendarStatus = usePermission('calendar').status;
  const [enqueueReminderTask] = useState(() => pLimit(1));

  // Each run reads the permission itself, because a status is out of date on foreground.
  function updateReminders() {
    enqueueReminderTask(async () => {
      const isGranted = (await push.getPermission()) === 'granted';
      await reconcileReminders({
        push,
        records: listPendingReminders(),
        dueRecords: areRemindersEnabled ? listDueReminders(records, Date.now()) : [],
        isGranted,
        t,
      });
    }).catch(() =>
      showToast({ message: t('tournaments.failures.reminder-update'), isError: true }),
    );
  }

  function updateCalendar() {
    calendar
      .getPermission()
      .then((permission) => permission === 'granted' && calendarSync.reconcile())
      .catch(() =>
        showToast({ message: t('tournaments.failures.calendar-update'), isError: true }),
      );
  }

  const onReminderInputChange = useEffectEvent(updateReminders);
  const onCalendarInputChange = useEffectEvent(updateCalendar);
  useEffect(() => onReminderInputChange(), [listPendingReminders, pushStatus, t]);
  useEffect(() => onCalendarInputChange(), [records, calendarStatus]);
  useOnForeground(updateReminders);
  useOnForeground(updateCalendar);
}
