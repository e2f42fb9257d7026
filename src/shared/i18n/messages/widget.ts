import type { Translation } from '@/shared/i18n/translation';

export const en = {
  empty: 'No plans yet',
  emptyHint: 'Tap to plan your day',
  finished: 'All done today',
  expired: 'Open Hinowa to see your day',
  nextPrefix: 'Next: ',
  until: 'Until {{time}}',
} as const;

export const ja: Translation<typeof en> = {
  empty: '予定なし',
  emptyHint: 'タップして予定を追加',
  finished: '今日の予定は終了',
  expired: 'アプリを開くと今日の予定が表示されます',
  nextPrefix: '次：',
  until: '{{time}}まで',
};
