import type { NotifyOffset } from './block';

export type Preset = {
  id: string;
  title: string;
  categoryId: string;
  durationMin: number;
  notifyOffset: NotifyOffset | null;
};
