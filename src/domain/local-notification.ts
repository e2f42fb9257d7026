import { millisecondsInHour } from 'date-fns/constants';

export type NotificationContent = { title: string; body: string };

export type LocalNotification = NotificationContent & { id: string; at: Date };

/** How late Android may deliver an inexact alarm. */
const MAX_DELIVERY_DELAY_MILLISECONDS = millisecondsInHour;

/** The ids of the pending notifications to cancel. One that is due and may still be delivered is kept. */
export function findObsoleteIds(
  pending: readonly LocalNotification[],
  desired: readonly LocalNotification[],
  now: Date,
): string[] {
  const desiredIds = new Set(desired.map(({ id }) => id));
  return pending
    .filter(({ id, at }) => {
      const delay = now.getTime() - at.getTime();
      const isAwaitingDelivery = delay >= 0 && delay <= MAX_DELIVERY_DELAY_MILLISECONDS;
      return !desiredIds.has(id) && !isAwaitingDelivery;
    })
    .map(({ id }) => id);
}

/** The desired notifications that are not pending with the same content. An id determines its notification's time. */
export function findUnscheduled(
  pending: readonly LocalNotification[],
  desired: readonly LocalNotification[],
): LocalNotification[] {
  const pendingById = new Map(pending.map((notification) => [notification.id, notification]));
  return desired.filter(({ id, title, body }) => {
    const match = pendingById.get(id);
    return match?.title !== title || match.body !== body;
  });
}
