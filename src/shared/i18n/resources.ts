import * as account from './messages/account';
import * as ai from './messages/ai';
import * as analytics from './messages/analytics';
import * as backup from './messages/backup';
import * as blockEditor from './messages/block-editor';
import * as categories from './messages/categories';
import * as common from './messages/common';
import * as day from './messages/day';
import * as goals from './messages/goals';
import * as memo from './messages/memo';
import * as onboarding from './messages/onboarding';
import * as paywall from './messages/paywall';
import * as presets from './messages/presets';
import * as reminders from './messages/reminders';
import * as reports from './messages/reports';
import * as settings from './messages/settings';
import * as templates from './messages/templates';
import * as todo from './messages/todo';
import * as widget from './messages/widget';

export const en = {
  common: common.en,
  day: day.en,
  blockEditor: blockEditor.en,
  goals: goals.en,
  reports: reports.en,
  analytics: analytics.en,
  templates: templates.en,
  presets: presets.en,
  todo: todo.en,
  memo: memo.en,
  settings: settings.en,
  categories: categories.en,
  onboarding: onboarding.en,
  paywall: paywall.en,
  reminders: reminders.en,
  widget: widget.en,
  account: account.en,
  backup: backup.en,
  ai: ai.en,
};

export const ja = {
  common: common.ja,
  day: day.ja,
  blockEditor: blockEditor.ja,
  goals: goals.ja,
  reports: reports.ja,
  analytics: analytics.ja,
  templates: templates.ja,
  presets: presets.ja,
  todo: todo.ja,
  memo: memo.ja,
  settings: settings.ja,
  categories: categories.ja,
  onboarding: onboarding.ja,
  paywall: paywall.ja,
  reminders: reminders.ja,
  widget: widget.ja,
  account: account.ja,
  backup: backup.ja,
  ai: ai.ja,
};
