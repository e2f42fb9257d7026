import { getBlockContent } from '@/domain/block';
import {
  applyPreset,
  createDraft,
  isOvernight,
  needsNextDayConsent,
  setDuration,
  setEnd,
  setEndsNextDay,
  setEndTimeOfDay,
  setStart,
} from '@/domain/block-draft';
import { createBlock, toMinutes, toRange } from '../support/block-factory';

const createDraftAt = (range: string) => createDraft(getBlockContent(createBlock(range)));

test('moving the start keeps the duration', () => {
  expect(setStart(createDraftAt('09:00-10:30'), toMinutes('15:00')).content).toMatchObject(toRange('15:00-16:30'));
});

test('moving the start keeps an end that the user has set', () => {
  const draft = setEnd(createDraftAt('09:00-10:00'), toMinutes('12:00'));
  expect(setStart(draft, toMinutes('08:00')).content).toMatchObject(toRange('08:00-12:00'));
});

test('the end stays five minutes after the start', () => {
  expect(setEnd(createDraftAt('09:00-10:00'), toMinutes('07:00')).content).toMatchObject(toRange('09:00-09:05'));
});

test.each([
  ['23:30', 1410],
  ['00:00', 1440],
  ['06:00', 1800],
  ['22:00', 2760],
])('after a 22:00 start, an end at %s is minute %i', (time, expectedEnd) => {
  expect(setEndTimeOfDay(createDraftAt('22:00-23:00'), toMinutes(time)).content.endMin).toBe(expectedEnd);
});

test('a preset fills everything but the start', () => {
  const preset = { id: 'gym', title: 'Gym', categoryId: 'exercise', durationMin: 90, notifyOffset: 10 as const };
  expect(applyPreset(createDraftAt('17:00-18:00'), preset).content).toEqual({
    ...toRange('17:00-18:30'),
    title: 'Gym',
    categoryId: 'exercise',
    notifyOffset: 10,
  });
});

describe('a duration past the end of the day', () => {
  const draft = setDuration(createDraftAt('22:00-23:00'), 480);

  test('is not shortened', () => expect(draft.content).toMatchObject(toRange('22:00-30:00')));

  test('needs consent', () => expect(needsNextDayConsent(draft)).toBe(true));

  test('keeps its end once accepted', () => {
    expect(setEndsNextDay(draft, true)).toMatchObject({ content: toRange('22:00-30:00'), allowsNextDay: true });
  });
});

test('switching "Ends next day" on moves the end into the next day', () => {
  expect(isOvernight(setEndsNextDay(createDraftAt('22:00-23:00'), true))).toBe(true);
});

test('switching "Ends next day" off ends the block with the day', () => {
  expect(setEndsNextDay(createDraftAt('22:00-31:00'), false).content).toMatchObject(toRange('22:00-24:00'));
});
