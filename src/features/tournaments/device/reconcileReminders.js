import { formatTournamentLocation, getReminderTime } from '@baulkline/domain';

function createNotification({ id, tournamentId, tournament }, t) {
  return {
    id,
    tournamentId,
    at: getReminderTime(tournament),
    title: t('tournaments.reminder.notificationTitle', { name: tournament.name }),
    body: t('tournaments.reminder.notificationBody', {
      location: formatTournamentLocation(tournament),
    }),
    channelName: t('tournaments.reminder.settingsTitle'),
  };
}

function includesNotification(notifications, notification) {
  return notifications.some((candidate) =>
    ['id', 'at', 'title', 'body'].every((field) => candidate[field] === notification[field]),
  );
}

/** Whether `notification` is current and only awaits delivery, which Android can delay. */
function isAwaitingDelivery({ id, at }, dueRecords) {
  return dueRecords.some((record) => record.id === id && getReminderTime(record.tournament) === at);
}

/**
 * Makes the phone's scheduled notifications equal to one for each of the saved `records`. Any
 * other is cancelled, including those of a previous account, unless it is the undelivered
 * reminder of one of `dueRecords`. A second run changes nothing.
 */
export async function reconcileReminders({ push, records, dueRecords, isGranted, t }) {
  const expected = records.map((record) => createNotification(record, t));
  const scheduled = await push.listScheduled();
  for (const notification of scheduled) {
    if (
      !includesNotification(expected, notification) &&
      !isAwaitingDelivery(notification, dueRecords)
    ) {
      await push.cancel(notification.id);
    }
  }
  for (const notification of expected) {
    if (isGranted && !includesNotification(scheduled, notification)) {
      const { at, title, ...details } = notification;
      await push.schedule(at, title, details);
    }
  }
}
