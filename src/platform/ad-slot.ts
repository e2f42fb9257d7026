import type { ComponentType } from 'react';

export type AdSlotProps = { label: string; textColor: string; backgroundColor: string; fontFamily: string };

/** Draws the banner that free users see on Analytics and Reports. */
export type AdSlot = ComponentType<AdSlotProps>;
