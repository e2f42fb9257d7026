import type { Translation } from '@/shared/i18n/translation';

export const en = {
  reviewTitle: 'AI review',
  analysisTitle: 'AI analysis',
  analyze: 'Analyze bottleneck',
  regenerate: 'Regenerate',
  generating: 'Looking at how you spent your time…',
  offline: 'Needs a connection',
  outdated: 'Your data has changed since this was written.',
  writtenAt: 'Written by AI · {{time}}',
  introduction: {
    available: 'Get a short review of what went well, and one thing to try next.',
    locked: 'See what went well and what to try next, written from your own time and goals.',
    signedOut: 'Sign in to get a short review of what went well and what to try next.',
    noData: 'Record some time in this period to get a review.',
  },
  action: { available: 'Write review', locked: 'Unlock with Premium', signedOut: 'Sign in' },
  analysisHint: {
    locked: 'AI analysis is part of Premium.',
    signedOut: 'You’ll be asked to sign in first.',
    noData: 'Record some time to get an analysis.',
  },
  consent: {
    title: 'AI comments',
    recipient:
      'To write a comment, Hinowa sends a summary to its server, which passes it to the AI provider named in the privacy policy.',
    sentTitle: 'What is sent',
    sent: 'The period, your category names and time per category, your goals and their results, mood totals, and the app’s language.',
    unsentTitle: 'Never sent to the AI',
    unsent: 'Block titles, memos, journal entries, ToDos and your email address.',
    withdrawal: 'It is sent only when you ask for a comment. You can turn this off in Account and backup.',
    agree: 'Agree and continue',
    switch: 'Allow AI comments',
  },
  report: {
    title: 'Report this comment',
    sheetTitle: 'Report',
    explanation: 'The comment is sent to us for review, kept for 90 days, and removed from this device.',
    reasons: { offensive: 'Offensive or harmful', inaccurate: 'Doesn’t match my data', other: 'Something else' },
    sent: 'Thanks. Your report was sent.',
  },
} as const;

export const ja: Translation<typeof en> = {
  reviewTitle: 'AIレビュー',
  analysisTitle: 'AI分析',
  analyze: 'ボトルネックを分析',
  regenerate: '再生成',
  generating: '時間の使い方を振り返っています…',
  offline: 'インターネット接続が必要です',
  outdated: '作成後にデータが変わりました',
  writtenAt: 'AIが作成 · {{time}}',
  introduction: {
    available: 'よかった点と次に試したいことを、AIが短くまとめます。',
    locked: '記録と目標をもとに、よかった点と次に試したいことをAIがまとめます。',
    signedOut: 'ログインすると、よかった点と次に試したいことをAIがまとめます。',
    noData: 'この期間の予定を記録すると、レビューを作成できます。',
  },
  action: { available: 'レビューを作成', locked: 'プレミアムで利用する', signedOut: 'ログイン' },
  analysisHint: {
    locked: 'AI分析はプレミアムの機能です。',
    signedOut: 'ご利用にはログインが必要です。',
    noData: '予定を記録すると分析できます。',
  },
  consent: {
    title: 'AIの利用',
    recipient:
      'コメントを作成するため、集計データをHinowaのサーバー経由で、プライバシーポリシーに記載のAI提供元へ送信します。',
    sentTitle: '送信するもの',
    sent: '期間、カテゴリ名とカテゴリ別の時間、目標とその結果、気分の集計、表示言語',
    unsentTitle: 'AIに送信しないもの',
    unsent: '予定のタイトル、メモ、日記、ToDo、メールアドレス',
    withdrawal: '送信するのはコメントの作成時だけです。「アカウントとバックアップ」でいつでもオフにできます。',
    agree: '同意して続ける',
    switch: 'AIコメントを許可',
  },
  report: {
    title: 'このコメントを報告',
    sheetTitle: '報告',
    explanation: 'コメントは確認のため運営に送信されて90日間保管され、この端末からは削除されます。',
    reasons: { offensive: '不快・有害な内容', inaccurate: '記録と合っていない', other: 'その他' },
    sent: '報告を送信しました',
  },
};
