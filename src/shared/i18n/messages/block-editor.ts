import type { Translation } from '@/shared/i18n/translation';

export const en = {} as const;

export const ja: Translation<typeof en> = {};
