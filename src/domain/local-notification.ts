export type LocalNotification = { id: string; at: Date; title: string; body: string };
