import type { PageTranslations } from './page.ts';

export const termsPage: PageTranslations = {
  en: ({ name, contactEmail }) => ({
    title: 'Terms of use',
    sections: [
      ['About these terms', `${name} (“we”) provides Hinowa. By using it, you agree to these terms.`],
      [
        'Your data',
        'What you enter in Hinowa is yours. We process it only as the privacy policy describes. Without a cloud backup, deleting the app or losing your device can mean losing your data.',
      ],
      [
        'Premium',
        'Premium is a monthly or yearly subscription, charged by the App Store or Google Play at the price shown before you buy. It renews automatically unless you cancel in your store account at least 24 hours before the period ends. The store handles refunds.',
        'After you cancel, Premium lasts until the end of the period you paid for. Your data stays readable, and you can still restore your backup. Deleting the app or your account does not cancel a subscription.',
        'A subscription is linked to one account at a time: the one that used it most recently. It also applies on other devices while they are signed in to that account.',
      ],
      [
        'AI comments',
        'AI comments are generated automatically and can be wrong. They are not medical or other professional advice. The number of comments per day is limited. You can report an inappropriate comment in the app.',
      ],
      [
        'Fair use',
        'Do not disrupt the service, access another person’s account or use Hinowa unlawfully. We may limit or end access that does.',
      ],
      [
        'Availability and liability',
        'Sign-in, backup and AI comments need a connection and may sometimes be unavailable. Reminders depend on your device and can be late. To the extent the law allows, Hinowa is provided as is, and we are not liable for indirect loss. Nothing here limits your rights as a consumer.',
      ],
      ['Changes and contact', `We publish any change to these terms on this page. Write to us at ${contactEmail}.`],
    ],
  }),
  ja: ({ name, contactEmail }) => ({
    title: '利用規約',
    sections: [
      [
        '本規約について',
        `Hinowaは${name}（以下「運営者」）が提供しています。ご利用いただくことで、本規約に同意したものとみなします。`,
      ],
      [
        'お客様のデータ',
        '入力された内容はお客様に帰属し、運営者はプライバシーポリシーの範囲でのみ取り扱います。クラウドバックアップがない場合、アプリの削除や端末の紛失によりデータが失われることがあります。',
      ],
      [
        'プレミアム',
        'プレミアムは月額または年額のサブスクリプションで、購入前に表示される価格がApp StoreまたはGoogle Playから請求されます。期間終了の24時間前までにストアで解約しない限り、自動的に更新されます。返金は各ストアが対応します。',
        '解約後も、お支払い済みの期間の終了まではプレミアムをご利用いただけます。終了後もデータの閲覧とバックアップの復元は可能です。アプリやアカウントを削除しても、サブスクリプションは解約されません。',
        'サブスクリプションは、最後に使用した1つのアカウントにのみ紐づきます。そのアカウントでログインしている間は、ほかの端末でもご利用いただけます。',
      ],
      [
        'AIコメント',
        'AIコメントは自動生成されるため、誤りを含むことがあります。医療などの専門的な助言ではありません。1日に生成できる回数には上限があります。不適切なコメントはアプリから報告できます。',
      ],
      [
        '禁止事項',
        'サービスの妨害、他人のアカウントへのアクセス、法令に違反する利用を禁止します。該当する場合、利用を制限または停止することがあります。',
      ],
      [
        'サービスの提供と責任',
        'ログイン、バックアップ、AIコメントには通信が必要で、一時的に利用できないことがあります。通知は端末の状態により遅れることがあります。Hinowaは現状有姿で提供され、運営者は、故意または重大な過失がある場合を除き、間接的な損害について責任を負いません。本規約は、消費者としての権利を制限するものではありません。',
      ],
      [
        '変更とお問い合わせ',
        `本規約を変更する場合は、このページでお知らせします。お問い合わせは ${contactEmail} までお願いします。`,
      ],
    ],
  }),
};
