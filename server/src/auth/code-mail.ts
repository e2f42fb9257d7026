import type { Language } from '../http/language.ts';
import { CODE_LIFETIME_MINUTES } from './contract.ts';
import type { Mail } from './mailer.ts';

export function composeCodeMail(to: string, code: string, language: Language): Mail {
  if (language === 'ja') {
    return {
      to,
      subject: `Hinowaの確認コード: ${code}`,
      text: [
        `Hinowaの確認コードは ${code} です。`,
        `${CODE_LIFETIME_MINUTES}分以内にアプリに入力してください。このコードは他の人に教えないでください。`,
        'お心当たりがない場合は、このメールを破棄してください。',
      ].join('\n\n'),
    };
  }
  return {
    to,
    subject: `Your Hinowa sign-in code: ${code}`,
    text: [
      `Your Hinowa sign-in code is ${code}.`,
      `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
      "If you didn't ask for a code, you can ignore this email.",
    ].join('\n\n'),
  };
}
