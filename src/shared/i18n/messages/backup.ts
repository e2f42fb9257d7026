import type { Translation } from '@/shared/i18n/translation';

export const en = {
  title: 'Cloud backup',
  lastBackup: 'Last backup: {{time}}',
  noBackup: 'No backup yet',
  unknownBackup: 'Not checked yet',
  automatic: 'Changes to your planner and settings are backed up automatically.',
  locked: 'Backing up needs Premium. Restoring a backup is always free.',
  upload: 'Back up now',
  uploaded: 'Backup complete',
  restoreRow: 'Restore from backup',
  restoreNotice: 'Keep Hinowa open. Nothing on this device changes until the whole backup has arrived.',
  restored: 'Your backup was restored',
  pausedNotice: 'Backup is paused. Open Account and backup in Settings to continue.',
  blockCount_one: '{{count, number}}\u00a0block',
  blockCount_other: '{{count, number}}\u00a0blocks',
  progress: { check: 'Checking…', upload: 'Backing up…', restore: 'Restoring…' },
  restore: {
    title: 'Restore this backup?',
    message:
      'The blocks, categories, goals, moods, presets, templates, ToDos, memos and settings on this device will be replaced. This can’t be undone.\n\nBackup: {{cloud}}\nThis device: {{device}}',
    confirmLabel: 'Replace and restore',
  },
  overwrite: {
    title: 'Replace the cloud backup?',
    message:
      'The backup will be replaced with the data on this device. This can’t be undone.\n\nBackup: {{cloud}}\nThis device: {{device}}',
    confirmLabel: 'Replace backup',
  },
  conflict: {
    paused: 'Paused until you choose',
    cloud: 'Cloud backup',
    device: 'This device',
    keepDevice: 'Back up this device instead',
    unseenBackup: {
      title: 'We found your backup',
      message: 'Pick up where you left off.',
    },
    changedBackup: {
      title: 'Choose a copy',
      message: 'Another device has changed your backup since this one last used it.',
    },
    otherAccount: {
      title: 'You switched accounts',
      message: 'The data on this device was used with a different account.',
    },
  },
  errors: {
    check: 'Couldn’t reach your backup. {{reason}}',
    upload: 'Couldn’t back up. {{reason}}',
    restore: 'Couldn’t restore. {{reason}}',
    truncated: 'The download was incomplete. Nothing was changed. Please try again.',
    invalid: 'This backup is damaged and can’t be restored. Nothing was changed.',
    newerFormat: 'This backup is from a newer version of Hinowa. Update the app to restore it. Nothing was changed.',
    notFound: 'This account no longer has a backup. Nothing was changed.',
    tooLarge: 'Your data is over the 64 MB limit for a backup. Your earlier backup is kept.',
    invalidLocalData: 'Some data on this device couldn’t be read for backup. Your earlier backup is kept.',
  },
} as const;

export const ja: Translation<typeof en> = {
  title: 'クラウドバックアップ',
  lastBackup: '前回：{{time}}',
  noBackup: 'バックアップはまだありません',
  unknownBackup: '未確認',
  automatic: 'データと設定は自動でバックアップされます。',
  locked: 'バックアップはプレミアムの機能です。復元はいつでも無料で行えます。',
  upload: '今すぐバックアップ',
  uploaded: 'バックアップしました',
  restoreRow: 'バックアップから復元',
  restoreNotice: 'アプリを開いたままお待ちください。ダウンロードが終わるまで、この端末のデータは変更されません。',
  restored: 'バックアップから復元しました',
  pausedNotice: 'バックアップを停止しています。設定の「アカウントとバックアップ」をご確認ください。',
  blockCount_other: '予定{{count, number}}件',
  progress: { check: '確認中…', upload: 'バックアップ中…', restore: '復元中…' },
  restore: {
    title: 'バックアップから復元しますか？',
    message:
      'この端末の予定、カテゴリ、目標、気分、プリセット、テンプレート、ToDo、メモ、設定はすべて置き換えられます。元に戻すことはできません。\n\nクラウド：{{cloud}}\nこの端末：{{device}}',
    confirmLabel: '置き換えて復元',
  },
  overwrite: {
    title: 'バックアップを上書きしますか？',
    message:
      'クラウドのバックアップを、この端末のデータで上書きします。元には戻せません。\n\nクラウド：{{cloud}}\nこの端末：{{device}}',
    confirmLabel: '上書きする',
  },
  conflict: {
    paused: '選ぶまでアップロードされません',
    cloud: 'クラウド',
    device: 'この端末',
    keepDevice: 'この端末のデータを使う',
    unseenBackup: {
      title: 'バックアップがあります',
      message: '復元すると、前回の続きから使えます。',
    },
    changedBackup: {
      title: 'どちらを使いますか？',
      message: '別の端末でバックアップが更新されています。',
    },
    otherAccount: {
      title: '別のアカウントです',
      message: 'この端末のデータは、ほかのアカウントで使われていたものです。',
    },
  },
  errors: {
    check: 'バックアップを確認できませんでした。{{reason}}',
    upload: 'バックアップできませんでした。{{reason}}',
    restore: '復元できませんでした。{{reason}}',
    truncated: 'ダウンロードが途中で止まりました。データは変更されていません。もう一度お試しください。',
    invalid: 'バックアップが破損しているため復元できません。データは変更されていません。',
    newerFormat:
      '新しいバージョンのHinowaで作成されたバックアップです。アプリをアップデートしてください。データは変更されていません。',
    notFound: 'このアカウントにはバックアップがありません。データは変更されていません。',
    tooLarge: 'データがバックアップの上限（64MB）を超えています。前回のバックアップは残っています。',
    invalidLocalData: 'この端末のデータの一部を読み取れませんでした。前回のバックアップは残っています。',
  },
};
