import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

type ReceivedMail = { recipients: string[]; subject: string; text: string };

export async function startSmtpMock() {
  const state = { mails: [] as ReceivedMail[], refusal: undefined as { status: number; text: string } | undefined };

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // The strict parser refuses quoted local parts, which RFC 5321 allows.
    lenientAddressParsing: true,
    closeTimeout: 1,
    onRcptTo(_address, _session, callback) {
      const { refusal } = state;
      callback(refusal && Object.assign(new Error(refusal.text), { responseCode: refusal.status }));
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        state.mails.push({ recipients: session.envelope.rcptTo.map(({ address }) => address), subject, text });
        callback();
      }, callback);
    },
  });
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return Object.assign(state, {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    getLatestCode: () => state.mails.at(-1)!.text.match(/\d{6}/)![0],
    stop: () => server.close(),
  });
}
