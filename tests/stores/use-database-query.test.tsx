import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useDatabaseQuery } from '@/stores/use-database-query';
import { renderWithProviders } from '../support/render-with-providers';

async function renderDisabledQuery() {
  let readCount = 0;
  function ReadCount({ enabled }: { enabled: boolean }) {
    const { data } = useDatabaseQuery({
      key: ['readCount'],
      tables: ['moods'],
      read: async () => ++readCount,
      enabled,
    });
    return <Text>{data}</Text>;
  }
  const stores = await renderWithProviders(<ReadCount enabled />);
  await screen.findByText('1');
  screen.rerender(<ReadCount enabled={false} />);

  return {
    getReadCount: () => readCount,
    writeMood: () => act(() => stores.dayStore.getState().setMood('2027-01-13', 3)),
    enableQuery: () => screen.rerenderAsync(<ReadCount enabled />),
  };
}

test('a disabled query does not read after a write', async () => {
  const { writeMood, getReadCount } = await renderDisabledQuery();
  await writeMood();
  expect(getReadCount()).toBe(1);
});

test('a query that is enabled again shows what was written meanwhile', async () => {
  const { writeMood, enableQuery } = await renderDisabledQuery();
  await writeMood();
  await enableQuery();
  expect(await screen.findByText('2')).toBeVisible();
});

test('a query that is enabled again does not read when nothing was written', async () => {
  const { enableQuery, getReadCount } = await renderDisabledQuery();
  await enableQuery();
  expect(getReadCount()).toBe(1);
});
