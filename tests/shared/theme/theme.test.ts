import fc from 'fast-check';
import { getColorDistance, getContrastRatio, getLabelColor } from '@/domain/color';
import { BUILT_IN_PALETTES } from '@/domain/palette';
import { createTheme } from '@/shared/theme/theme';

const hexColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

function assertForAnyColor(assertion: (color: string) => void) {
  fc.assert(fc.property(hexColor, assertion), { seed: 1, numRuns: 300 });
}

test.each(['text', 'textSecondary', 'accent', 'danger'] as const)('%s is legible on any background', (name) => {
  assertForAnyColor((background) => {
    expect(getContrastRatio(createTheme(background, []).colors[name], background)).toBeGreaterThanOrEqual(4.5);
  });
});

test('an arc label is legible on any fill', () => {
  assertForAnyColor((fill) => expect(getContrastRatio(getLabelColor(fill), fill)).toBeGreaterThanOrEqual(4.5));
});

test('an arc in the colour of the background is adjusted to stand out', () => {
  assertForAnyColor((color) =>
    expect(getColorDistance(createTheme(color, [color]).palette[0], color)).toBeGreaterThan(40),
  );
});

test('the default palette is unchanged on white', () => {
  expect(createTheme('#ffffff', BUILT_IN_PALETTES.vivid).palette).toEqual(BUILT_IN_PALETTES.vivid);
});
