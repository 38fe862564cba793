import { createTransport } from 'nodemailer';

export type Mailer = (email: { to: string; subject: string; text: string }) => Promise<unknown>;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: 8000,
    greetingTimeout: 8000,
    socketTimeout: 8000,
  });
  return ({ to, subject, text }) =>
    transport.sendMail({ from, to: { name: '', address: to }, subject, text });
}
