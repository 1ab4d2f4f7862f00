import { createTransport } from 'nodemailer';
import type { Config } from '../config.ts';
import { HttpError } from '../errors.ts';
import { CODE_LIFETIME_MINUTES } from './email-codes.ts';

const SMTP_TIMEOUT_MS = 10_000;

const messageBuilders = {
  es: (code: string) => ({
    subject: `${code} es tu código de Arriero`,
    text: [
      `Tu código de Arriero es ${code}`,
      `Escríbelo en la app. Vale para una sola vez y caduca en ${CODE_LIFETIME_MINUTES} minutos.`,
      'No se lo des a nadie: con él se puede entrar en tu cuenta o eliminarla. Si no lo has pedido tú, ignora este correo.',
    ].join('\n\n'),
  }),
  en: (code: string) => ({
    subject: `${code} is your Arriero code`,
    text: [
      `Your Arriero code is ${code}`,
      `Enter it in the app. It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
      'Do not give it to anyone: it can be used to sign in to your account or delete it. If you did not ask for it, ignore this e-mail.',
    ].join('\n\n'),
  }),
};

type CodeMail = { email: string; code: string; language: keyof typeof messageBuilders };

function isRecipientRefused(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}

export function createCodeMailer(config: Config) {
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async function sendCode({ email, code, language }: CodeMail): Promise<void> {
    try {
      await transport.sendMail({
        from: config.mailFrom,
        to: { name: '', address: email },
        ...messageBuilders[language](code),
      });
    } catch (error) {
      if (isRecipientRefused(error)) {
        const message = 'The mail server refused the address in email';
        throw new HttpError(400, 'invalid_email', message, { field: 'email' }, error);
      }
      throw new HttpError(503, 'mail_unavailable', 'The mail server is unavailable', {}, error);
    }
  };
}
