import type { PageTranslations } from './page.ts';

export const accountDeletionPage: PageTranslations = {
  en: ({ name, contactEmail }) => ({
    title: 'Delete your account',
    sections: [
      [
        'In the app',
        'In Settings, open “Account and backup” and choose “Delete account”. This takes effect at once and cannot be undone.',
      ],
      [
        'Without the app',
        `Write to ${contactEmail} from the address you sign in with. ${name} will confirm the request with you and delete the account.`,
      ],
      [
        'What is deleted',
        'Your email address, your sign-ins on every device, your cloud backup, the AI comments you reported and the link to your subscription. Any request counters that remain hold only hashes and expire after about a day.',
      ],
      [
        'What stays',
        'The data on your device stays until you delete the app. Your subscription continues until you cancel it in the App Store or Google Play.',
      ],
    ],
  }),
  ja: ({ name, contactEmail }) => ({
    title: 'アカウントの削除',
    sections: [
      [
        'アプリから削除する',
        '「設定」の「アカウントとバックアップ」を開き、「アカウントを削除」を選んでください。すぐに削除され、元に戻すことはできません。',
      ],
      [
        'アプリを使わずに削除する',
        `ログインに使用しているメールアドレスから ${contactEmail} までご連絡ください。${name}がご本人に確認のうえ削除します。`,
      ],
      [
        '削除されるもの',
        'メールアドレス、すべての端末のログイン情報、クラウドバックアップ、報告したAIコメント、サブスクリプションとの紐づけが削除されます。リクエスト数の記録（ハッシュ値のみ）が残る場合も、約1日で消去されます。',
      ],
      [
        '削除されないもの',
        '端末内のデータは、アプリを削除するまで残ります。サブスクリプションは、App StoreまたはGoogle Playで解約するまで継続します。',
      ],
    ],
  }),
};
