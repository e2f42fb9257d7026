import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';

test.for([
  ['/privacy?lang=en', 'Privacy policy'],
  ['/privacy?lang=ja', 'プライバシーポリシー'],
  ['/terms?lang=en', 'Terms of use'],
  ['/terms?lang=ja', '利用規約'],
  ['/account-deletion?lang=en', 'Delete your account'],
  ['/account-deletion?lang=ja', 'アカウントの削除'],
] as const)('%s has its title and the contact address', async ([path, title], { instance }) => {
  const { text } = await instance.client.get(path).expect('Content-Type', 'text/html; charset=utf-8');

  expect(text).toContain(`<h1>${title}</h1>`);
  expect(text).toContain('href="mailto:support@example.com"');
});

test.for([
  ['', 'ja'],
  ['?lang=en', 'en'],
  ['?lang=<script>', 'ja'],
] as const)('with Accept-Language ja, the query "%s" selects %s', async ([query, expected], { instance }) => {
  const { text } = await instance.client.get(`/terms${query}`).set('Accept-Language', 'ja');

  expect(text).toContain(`<html lang="${expected}">`);
});

test('the privacy page names the AI provider, escaped', async ({ startInstance }) => {
  const { client } = await startInstance({ environment: { AI_PROVIDER_NAME: 'Models & <Co>' } });

  expect((await client.get('/privacy')).text).toContain('that Models &amp; &lt;Co&gt; runs');
});
