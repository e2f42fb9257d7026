/** 1 is bad, 2 is okay and 3 is good. */
export const MOOD_LEVELS = [1, 2, 3] as const;
export type MoodLevel = (typeof MOOD_LEVELS)[number];

export type Mood = { date: string; level: MoodLevel };
