import type { Translation } from '@/shared/i18n/translation';

export const en = {
  newTitle: 'New block',
  editTitle: 'Edit block',
  title: 'Title',
  titlePlaceholder: 'Title, or just “{{category}}”',
  date: 'Date',
  time: 'Time',
  start: 'Start',
  end: 'End',
  duration: 'Duration',
  endsNextDay: 'Ends next day',
  saveAsPreset: 'Save as preset',
  useRange: 'Use {{range}}',
  runsPastDayEnd: 'Runs past the end of the day',
  acceptNextDay: 'End next day',
  nextDayRange: '{{range}} (next day)',
  deleted: 'Deleted “{{title}}”',
} as const;

export const ja: Translation<typeof en> = {
  newTitle: '予定を追加',
  editTitle: '予定を編集',
  title: 'タイトル',
  titlePlaceholder: 'タイトル（空欄なら「{{category}}」）',
  date: '日付',
  time: '時間',
  start: '開始',
  end: '終了',
  duration: '長さ',
  endsNextDay: '翌日まで続ける',
  saveAsPreset: 'プリセットに保存',
  useRange: '{{range}}にする',
  runsPastDayEnd: '1日の終わりを超えています',
  acceptNextDay: '翌日まで続ける',
  nextDayRange: '{{range}}（翌日）',
  deleted: '「{{title}}」を削除しました',
};
