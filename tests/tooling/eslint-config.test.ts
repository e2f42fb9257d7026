import { spawnSync } from 'node:child_process';

function getViolatedRules(path: string, source: string) {
  const parameters = ['node_modules/eslint/bin/eslint.js', '--format', 'json', '--stdin', '--stdin-filename', path];
  const { stdout } = spawnSync(process.execPath, parameters, { input: source, encoding: 'utf8' });
  return JSON.parse(stdout)[0].messages.map(({ ruleId }: { ruleId: string }) => ruleId);
}

test.each([
  ['a type from a higher layer', 'src/domain/a.ts', "export type { Stores } from '@/stores/create-stores';"],
  ['dev code', 'src/app/a.ts', "import '../../dev/stand-ins/fake-clock';"],
  ['another feature', 'src/features/day/a.ts', "import '@/features/goals/GoalsScreen';"],
  ['the root of gifted-charts', 'src/shared/a.ts', "import 'react-native-gifted-charts';"],
])('source may not import %s', (_description, path, source) => {
  expect(getViolatedRules(path, source)).toEqual(['no-restricted-imports']);
});

test('source may not use an API that Hermes lacks', () => {
  expect(getViolatedRules('src/shared/a.ts', 'new Intl.ListFormat();')).toEqual(['no-restricted-properties']);
});
