import type { PresetContent } from '@/domain/preset';
import { createTestStores } from '../support/test-services';

const GYM: PresetContent = { title: 'Gym', categoryId: 'exercise', durationMin: 60, notifyOffset: 10 };

async function createPresets(...titles: string[]) {
  const { presetStore } = await createTestStores();
  const { savePreset, deletePreset } = presetStore.getState();
  for (const title of titles) await savePreset({ ...GYM, title });
  return { savePreset, deletePreset, getPresets: () => presetStore.getState().presets };
}

describe('savePreset', () => {
  test('names a preset without a title after its category', async () => {
    const { getPresets } = await createPresets(' ');
    expect(getPresets()).toMatchObject([{ ...GYM, title: 'Exercise' }]);
  });

  test('lists a new preset before the starter presets', async () => {
    const { presetStore } = await createTestStores({ scenario: 'empty' });
    await presetStore.getState().savePreset({ ...GYM, title: 'Swim' });
    expect(presetStore.getState().presets[0]).toMatchObject({ title: 'Swim' });
  });

  test('keeps the position of an edited preset', async () => {
    const { savePreset, getPresets } = await createPresets('Gym', 'Run');
    await savePreset({ ...GYM, durationMin: 90 }, getPresets()[0].id);
    expect(getPresets()).toMatchObject([{ title: 'Gym', durationMin: 90 }, { title: 'Run' }]);
  });

  test('refuses the title and category of another preset', async () => {
    const { savePreset } = await createPresets('Gym');
    await expect(savePreset(GYM)).rejects.toMatchObject({ violation: { code: 'duplicateName', name: 'Gym' } });
  });

  test('accepts the same title in another category', async () => {
    const { savePreset, getPresets } = await createPresets('Gym');
    await savePreset({ ...GYM, categoryId: 'free-time' });
    expect(getPresets()).toHaveLength(2);
  });
});

describe('deletePreset', () => {
  test('removes only that preset', async () => {
    const { deletePreset, getPresets } = await createPresets('Gym', 'Run');
    await deletePreset(getPresets()[0].id);
    expect(getPresets()).toMatchObject([{ title: 'Run' }]);
  });

  test('is undone at the same position', async () => {
    const { deletePreset, getPresets } = await createPresets('Gym', 'Run', 'Swim');
    const expected = getPresets();
    const undo = await deletePreset(expected[1].id);
    await undo();
    expect(getPresets()).toEqual(expected);
  });

  test('is not undone when the preset was added again', async () => {
    const { savePreset, deletePreset, getPresets } = await createPresets('Gym');
    const undo = await deletePreset(getPresets()[0].id);
    await savePreset(GYM);
    await expect(undo()).rejects.toMatchObject({ violation: { code: 'duplicateName' } });
  });
});
