import { createStores } from '@/stores/create-stores';
import { createTestServices, createTestStores } from '../support/test-services';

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

describe('on a phone with a dark system theme', () => {
  test('a first launch has the Dark background', async () => {
    const services = await createTestServices({ scenario: 'first-launch' });
    jest.spyOn(services.settingsStorage, 'read').mockResolvedValue(null);
    const { settingsStore } = await createStores({ ...services, isSystemThemeDark: () => true });
    expect(settingsStore.getState().settings.background).toBe('dark');
  });

  test('a stored background is kept', async () => {
    const services = await createTestServices({ background: 'cream' });
    const { settingsStore } = await createStores({ ...services, isSystemThemeDark: () => true });
    expect(settingsStore.getState().settings.background).toBe('cream');
  });
});
