import { getBlockContent, type Block } from '@/domain/block';
import { addTemplateBlock, insertDefaultTodo, joinWrappedPair, removeTemplateBlock } from '@/domain/template';
import { createBlock, toRange } from '../support/block-factory';

const SLEEP = { categoryId: 'sleep', title: 'Sleep' };

const createContent = (range: string, overrides?: Partial<Block>) => getBlockContent(createBlock(range, overrides));

describe('addTemplateBlock', () => {
  test('wraps an overnight block to the start, and keeps the notification on the evening part', () => {
    expect(addTemplateBlock([], createContent('22:00-31:00', { notifyOffset: 10 }))).toMatchObject([
      { ...toRange('00:00-07:00'), notifyOffset: null },
      { ...toRange('22:00-24:00'), notifyOffset: 10 },
    ]);
  });

  test('refuses a wrapped part that overlaps a morning block', () => {
    const run = createContent('06:00-07:00', { title: 'Run' });
    expect(() => addTemplateBlock([run], createContent('22:00-31:00'))).toThrow('{"code":"overlap","title":"Run"}');
  });

  test('refuses a block longer than 24 hours', () => {
    expect(() => addTemplateBlock([], createContent('06:00-31:00'))).toThrow('"code":"overlap"');
  });
});

describe('joinWrappedPair', () => {
  test('joins the last block with the first one that continues it', () => {
    const work = createContent('09:00-12:00');
    const blocks = [createContent('00:00-07:00', SLEEP), work, createContent('22:00-24:00', SLEEP)];
    expect(joinWrappedPair(blocks)).toEqual([work, createContent('22:00-31:00', SLEEP)]);
  });

  test('does not join blocks with different titles', () => {
    const blocks = [createContent('00:00-07:00', SLEEP), createContent('22:00-24:00')];
    expect(joinWrappedPair(blocks)).toEqual(blocks);
  });

  test('does not join a 24-hour block with itself', () => {
    const blocks = [createContent('00:00-24:00')];
    expect(joinWrappedPair(blocks)).toEqual(blocks);
  });
});

test('removeTemplateBlock removes both parts of a wrapped block', () => {
  const work = createContent('09:00-12:00');
  const sleep = createContent('22:00-31:00', SLEEP);
  expect(removeTemplateBlock(addTemplateBlock([work], sleep), sleep)).toEqual([work]);
});

describe('insertDefaultTodo', () => {
  test('normalizes pasted text', () => {
    expect(insertDefaultTodo(['Stretch'], ' Pack\nlunch ', 0)).toEqual(['Pack lunch', 'Stretch']);
  });

  test.each([
    ['textRequired', ' '],
    ['textTooLong', 'a'.repeat(201)],
    ['duplicateName', 'Stretch '],
  ])('reports %s', (code, text) => {
    expect(() => insertDefaultTodo(['Stretch'], text, 1)).toThrow(code);
  });
});
