import type { Translation } from '@/shared/i18n/translation';

export const en = {
  progress: 'Step {{step}} of {{stepCount}}',
  continue: 'Continue',
  restore: 'I already have a backup',
  format: {
    title: 'Your whole day in one ring',
    message: 'Welcome to Hinowa. Choose your language and how times are shown.',
    hours24: '24-hour',
    hours12: '12-hour',
  },
  palette: {
    title: 'Pick your colors',
    message: 'You can change them later in Settings.',
  },
  notifications: {
    title: 'Stay on schedule',
    message: 'Get reminders before your blocks, and each morning and evening.',
    sample: 'Deep work starts in 10 min',
    allow: 'Turn on notifications',
    skip: 'Not now',
  },
} as const;

export const ja: Translation<typeof en> = {
  progress: 'ステップ {{step}} / {{stepCount}}',
  continue: '次へ',
  restore: 'バックアップから引き継ぐ',
  format: {
    title: '1日を、ひとつの輪に',
    message: 'Hinowaへようこそ。\n言語と時刻の表示を選びましょう。',
    hours24: '24時間表示',
    hours12: '12時間表示',
  },
  palette: {
    title: '好きな配色を選ぶ',
    message: 'あとから設定で変更できます。',
  },
  notifications: {
    title: '予定を見逃さない',
    message: '予定の開始前と、朝の予定確認・\n夜の振り返りをお知らせします。',
    sample: '10分後に「集中作業」',
    allow: '通知をオンにする',
    skip: 'あとで',
  },
};
