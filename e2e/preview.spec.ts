import { expect, test } from './support/fixtures';

const INSERT_MOOD = `INSERT INTO moods VALUES ('2030-01-01', 3)`;
const SELECT_MOODS = 'SELECT date FROM moods';

test('a scenario leaves the saved data of the preview unchanged', async ({ openApp }) => {
  const withoutScenario = { scenario: undefined };
  await (await openApp(withoutScenario)).queryDatabase(INSERT_MOOD);

  await openApp({ scenario: 'demo' });

  const app = await openApp(withoutScenario);
  expect(await app.queryDatabase(SELECT_MOODS)).toEqual([{ date: '2030-01-01' }]);
});
