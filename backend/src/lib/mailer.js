import { SECOND } from '@twinlatch/rules';
import nodemailer from 'nodemailer';

// An invitation waits for its mail, and the app waits 15 s for an invitation.
const TIMEOUTS = {
  dnsTimeout: 5 * SECOND,
  connectionTimeout: 5 * SECOND,
  greetingTimeout: 8 * SECOND,
  socketTimeout: 10 * SECOND,
};

export function createMailer({ mailServer, mailFrom }) {
  const transport = nodemailer.createTransport({ ...mailServer, ...TIMEOUTS }, { from: mailFrom });
  return { send: (message) => transport.sendMail(message), check: () => transport.verify() };
}
