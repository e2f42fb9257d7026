import type { LocalizedText } from './scenario-context';

export const JOURNAL_TEXTS: readonly LocalizedText[] = [
  {
    en: 'Ran before sunrise and the whole morning felt lighter.\nFinished the draft before lunch.',
    ja: '日の出前に走ったら、午前中ずっと頭がすっきりしていた。\n昼前に資料の下書きが完成。',
  },
  {
    en: 'Meetings ran long again. Tomorrow I will block the morning first.',
    ja: '今日も会議が長引いた。明日は先に午前の予定を押さえる。',
  },
  {
    en: 'Two hours of listening practice. Starting to follow the news without subtitles.',
    ja: 'リスニングを2時間。字幕なしでもニュースが少し分かってきた。',
  },
  {
    en: 'A slow day, and that was fine. Made soup and went to bed early.',
    ja: 'のんびりした一日。スープを作って早めに寝た。',
  },
  {
    en: 'Published the post at last.\nNext: outline the one about morning routines.',
    ja: 'やっと記事を公開できた。\n次は朝の習慣について構成を考える。',
  },
];

export const NOTE_TEXTS: readonly LocalizedText[] = [
  {
    en: 'Blog ideas\n- What a year of early runs changed\n- Planning a week in ten minutes',
    ja: 'ブログのネタ\n・朝ランを1年続けて変わったこと\n・10分でできる週間計画',
  },
  {
    en: 'Spring trip\nTwo nights by the sea. Book the train by the end of the month.',
    ja: '春の旅行\n海の近くに2泊。月末までに新幹線を予約する。',
  },
  {
    en: 'Exam plan\nOne mock test every second Sunday, then review the mistakes.',
    ja: '試験対策\n隔週の日曜に模試を1回。間違えた問題は必ず復習する。',
  },
];

export const TODO_GROUPS: readonly { id: string; name: LocalizedText; texts: readonly LocalizedText[] }[] = [
  {
    id: 'work',
    name: { en: 'Work', ja: '仕事' },
    texts: [
      { en: 'Send the sprint summary', ja: '会議の議事録を送る' },
      { en: 'Review the pricing proposal', ja: '見積もりを確認する' },
      { en: 'Submit expenses', ja: '経費を精算する' },
      { en: 'Book a room for the demo', ja: 'デモ用の会議室を予約する' },
    ],
  },
  {
    id: 'study',
    name: { en: 'Study', ja: '勉強' },
    texts: [
      { en: 'Review 30 flashcards', ja: '単語を30個復習する' },
      { en: 'Register for the exam', ja: '試験に申し込む' },
      { en: 'Finish chapter 6', ja: '第6章を終わらせる' },
    ],
  },
  {
    id: 'home',
    name: { en: 'Home', ja: '家のこと' },
    texts: [
      { en: 'Buy coffee beans', ja: 'コーヒー豆を買う' },
      { en: 'Call the dentist', ja: '歯医者を予約する' },
    ],
  },
];
