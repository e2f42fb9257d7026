export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

export type Haptics = { trigger(kind: HapticKind): void };
