import { REPORT_RETENTION_DAYS } from '../ai/contract.ts';
import { CODE_LIFETIME_MINUTES, SESSION_LIFETIME_DAYS } from '../auth/contract.ts';
import type { PageTranslations } from './page.ts';

export const privacyPage: PageTranslations = {
  en: ({ name, contactEmail, aiProviderName }) => ({
    title: 'Privacy policy',
    sections: [
      [
        'In short',
        `${name} (“we”) provides Hinowa. Your schedule, goals, moods, ToDos and memos are stored on your device. They reach us only through cloud backup and AI comments, as described here.`,
        'We do not sell your data, track you across apps or use advertising identifiers.',
      ],
      [
        'Account',
        'An account is optional. When you sign in, we store your email address and the date you joined. We use the address only to identify your account and to send sign-in codes through our mail provider.',
        `A code is valid for ${CODE_LIFETIME_MINUTES} minutes. A device is signed out after ${SESSION_LIFETIME_DAYS} days without contacting us. Codes and sign-in tokens are stored only as hashes.`,
      ],
      [
        'Cloud backup',
        'While you are signed in with Premium, the app uploads a copy of your blocks, categories, goals, moods, templates, presets, ToDos, memos, palettes and settings. We keep only the latest copy, and use it only to restore your data.',
        'The copy is encrypted in transit, but not end to end. It stays until you replace it or delete your account, even after Premium ends.',
      ],
      [
        'AI comments',
        'With your permission, the app sends the period, your category names, the time spent on each, your goals and their results, and your mood totals. It never sends block titles, ToDos or memos for this purpose.',
        `We pass these figures, without your email address or account ID, to a language model that ${aiProviderName} runs. Our server stores neither the figures nor the comment.`,
        `If you report a comment, we keep its text, its type and your reason with your account for ${REPORT_RETENTION_DAYS} days so that we can review it.`,
      ],
      [
        'Purchases',
        'Apple or Google handles your payment, and we never see your payment details. The app sends us the proof of purchase, which we check with the store. When you are signed in, we store the subscription’s ID and expiry date with your account.',
      ],
      [
        'Security and logs',
        'To limit abuse, we count requests per IP address, email address, account and subscription. The counters hold only hashes, and are deleted after about a day at most.',
        'Our server’s logs record the type, result and duration of each request. They contain no IP addresses, email addresses or anything you wrote.',
      ],
      [
        'Your choices',
        `You can download your backup with Restore, and delete your account and its data in the app’s settings at any time. For any other question or request about your data, write to ${contactEmail}.`,
      ],
    ],
  }),
  ja: ({ name, contactEmail, aiProviderName }) => ({
    title: 'プライバシーポリシー',
    sections: [
      [
        '概要',
        `Hinowaは${name}（以下「運営者」）が提供しています。予定、目標、気分、ToDo、メモはお使いの端末に保存されます。運営者に送信されるのは、以下のクラウドバックアップとAIコメントをご利用の場合に限られます。`,
        'データの販売、他のアプリをまたぐトラッキング、広告識別子の利用は行いません。',
      ],
      [
        'アカウント',
        'アカウントの作成は任意です。ログインすると、メールアドレスと登録日時を保存します。メールアドレスは、アカウントの識別と、メール配信事業者を通じた確認コードの送信にのみ使用します。',
        `確認コードの有効期限は${CODE_LIFETIME_MINUTES}分です。${SESSION_LIFETIME_DAYS}日間通信のない端末は自動的にログアウトされます。確認コードと認証トークンはハッシュ値のみを保存します。`,
      ],
      [
        'クラウドバックアップ',
        'プレミアムをご利用中にログインしていると、予定、カテゴリ、目標、気分、テンプレート、プリセット、ToDo、メモ、パレット、設定のコピーがアップロードされます。保存するのは最新の1件のみで、データの復元以外には使用しません。',
        '通信は暗号化されますが、エンドツーエンド暗号化ではありません。プレミアムの終了後も、上書きするかアカウントを削除するまで保存されます。',
      ],
      [
        'AIコメント',
        '同意いただいた場合に限り、対象期間、カテゴリ名、カテゴリごとの時間、目標とその達成状況、気分の集計を送信します。予定のタイトル、ToDo、メモをこの目的で送信することはありません。',
        `これらの集計値は、メールアドレスやアカウントIDを含めずに、${aiProviderName}が運用する言語モデルに渡されます。集計値とコメントは運営者のサーバーには保存されません。`,
        `コメントを報告された場合は、内容を確認するため、本文、種類、報告理由をアカウントに紐づけて${REPORT_RETENTION_DAYS}日間保存します。`,
      ],
      [
        '購入',
        'お支払いはAppleまたはGoogleが処理し、運営者がお支払い情報を受け取ることはありません。アプリから送信された購入証明をストアに照会します。ログイン中は、サブスクリプションのIDと有効期限をアカウントに紐づけて保存します。',
      ],
      [
        'セキュリティとログ',
        '不正利用を防ぐため、IPアドレス、メールアドレス、アカウント、サブスクリプションごとにリクエスト数を数えます。保存するのはハッシュ値のみで、長くても約1日で削除されます。',
        'サーバーのログには、リクエストの種類、結果、処理時間を記録します。IPアドレス、メールアドレス、入力された内容は含まれません。',
      ],
      [
        'データの管理とお問い合わせ',
        `バックアップは「復元」からいつでも取得できます。アカウントとそのデータは、アプリの設定からいつでも削除できます。その他のご質問やご請求は ${contactEmail} までご連絡ください。`,
      ],
    ],
  }),
};
