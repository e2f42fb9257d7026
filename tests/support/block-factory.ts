import type { Block } from '@/domain/block';

/** Converts `HH:mm` to minutes. Hours may exceed 24. */
export function toMinutes(time: string) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Converts `HH:mm-HH:mm` to a minute range. */
export function toRange(text: string) {
  return { startMin: toMinutes(text.slice(0, 5)), endMin: toMinutes(text.slice(6)) };
}

export function createBlock(range: string, overrides: Partial<Block> = {}): Block {
  const date = overrides.date ?? '2027-01-13';
  return {
    id: `${date} ${range}`,
    date,
    ...toRange(range),
    categoryId: 'work',
    title: 'Work',
    notifyOffset: null,
    updatedAt: 0,
    ...overrides,
  };
}
