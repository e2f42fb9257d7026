export const BUILT_IN_PALETTE_IDS = ['vivid', 'pastel', 'ocean', 'forest', 'sunset', 'dusk', 'contrast'] as const;
export const PALETTE_IDS = [...BUILT_IN_PALETTE_IDS, 'custom'] as const;
export type PaletteId = (typeof PALETTE_IDS)[number];

export const MAX_PALETTE_COLOR_COUNT = 12;

// prettier-ignore
export const BUILT_IN_PALETTES: Record<Exclude<PaletteId, 'custom'>, readonly string[]> = {
  vivid: [
    '#1f6feb', '#dc3545', '#2fc276', '#ffc233', '#9a4fd6', '#22cdc4',
    '#3b3f8f', '#ff9447', '#f58fc0', '#a9d93c', '#7cc8ff', '#8a6242',
  ],
  pastel: [
    '#add1ff', '#ffbab3', '#a1dfb6', '#efc68f', '#d6c2fe', '#88e0df',
    '#a1ade8', '#dea280', '#d99cbd', '#a5bb7f', '#72bdda', '#bdb372',
  ],
  ocean: [
    '#116bb5', '#3bcfcf', '#004f6a', '#9fe2c4', '#90a7f1', '#007974',
    '#1a2b56', '#acdcf5', '#4cbd88', '#584cad', '#43b2e1', '#e9dba6',
  ],
  forest: [
    '#2b7440', '#e39849', '#a9cd63', '#764d30', '#6cb9a9', '#e7d17a',
    '#124230', '#b14a31', '#bce3c3', '#707021', '#38687a', '#d3af9b',
  ],
  sunset: [
    '#c82d40', '#fc9e47', '#8c3287', '#f9d460', '#f77f9e', '#6a55b8',
    '#33285d', '#fec5b2', '#b35713', '#d0a4e4', '#7e1e37', '#fb794a',
  ],
  dusk: [
    '#496e9c', '#975753', '#3f7a56', '#88642e', '#736096', '#177b7b',
    '#384072', '#683515', '#64304f', '#3b4c12', '#004d63', '#4f4500',
  ],
  contrast: [
    '#0b63b6', '#f2a71b', '#067a5b', '#f4e04d', '#d98bb9', '#66bdf0',
    '#22262e', '#c2470a', '#6a3fb5', '#8fdcc2', '#7d1d3f', '#b9bec7',
  ],
};

export function getPaletteColors(paletteId: PaletteId, customColors: readonly string[]): readonly string[] {
  return paletteId === 'custom' ? customColors : BUILT_IN_PALETTES[paletteId];
}

export function getPaletteColor(colors: readonly string[], colorIndex: number): string {
  return colors[colorIndex % colors.length]!;
}

/** The first default colour that `colors` lacks, as the starting point for one more custom colour. */
export function suggestPaletteColor(colors: readonly string[]): string {
  return BUILT_IN_PALETTES.vivid.find((color) => !colors.includes(color)) ?? BUILT_IN_PALETTES.vivid[0]!;
}
