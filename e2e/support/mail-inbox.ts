import { expect } from '@playwright/test';
import { MAIL_INBOX_URL } from './servers';

type InboxMessage = { id: string; subject: string; to: { address: string }[] };

/** The e2e database outlives a run, so each test signs in with an address of its own. */
export function createEmailAddress() {
  return `user-${crypto.randomUUID()}@example.com`;
}

/** Waits for a message to `address`, deletes it from the inbox and returns its six-digit code. */
export async function takeSignInCode(address: string) {
  async function findMessage() {
    const messages: InboxMessage[] = await (await fetch(`${MAIL_INBOX_URL}/api/email`)).json();
    return messages.find(({ to }) => to.some((recipient) => recipient.address === address));
  }

  await expect.poll(findMessage, `a message to ${address}`).toBeDefined();
  const { id, subject } = (await findMessage())!;
  await fetch(`${MAIL_INBOX_URL}/api/email/${id}`, { method: 'DELETE' });
  return subject.match(/\d{6}/)![0];
}
