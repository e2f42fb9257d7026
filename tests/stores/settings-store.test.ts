import { createStores } from '@/stores/create-stores';
import { createTestStores } from '../support/test-services';

test('concurrent updates all survive a relaunch', async () => {
  const { settingsStore, services } = await createTestStores();
  const { updateSettings } = settingsStore.getState();
  await Promise.all([updateSettings({ use12h: true }), updateSettings({ background: 'dark' })]);
  const relaunched = await createStores(services);
  expect(relaunched.settingsStore.getState().settings).toMatchObject({ use12h: true, background: 'dark' });
});

test('a failed write leaves the setting as it was', async () => {
  const { settingsStore, services } = await createTestStores();
  jest.spyOn(services.settingsStorage, 'write').mockRejectedValueOnce(new Error('disk full'));
  await expect(settingsStore.getState().updateSettings({ use12h: true })).rejects.toThrow('disk full');
  expect(settingsStore.getState().settings.use12h).toBe(false);
});
