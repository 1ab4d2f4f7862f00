import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { FastifyInstance } from 'fastify';
import { SMTPServer } from 'smtp-server';

export type TestInbox = Awaited<ReturnType<typeof startTestInbox>>;

export const REFUSED_ADDRESS = 'unknown-mailbox@example.com';

/** A real SMTP server on a loopback port. */
export async function startTestInbox() {
  const messages: { recipients: string[]; source: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address === REFUSED_ADDRESS ? new Error(`<${address}> does not exist`) : null);
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await text(stream) });
      callback();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  async function requestCode(app: FastifyInstance, email: string): Promise<string> {
    const response = await app.inject({ method: 'POST', url: '/auth/code', body: { email } });
    const code = /Arriero es (\d{6})/.exec(messages.at(-1)?.source ?? '')?.[1];
    if (response.statusCode !== 204 || !code) throw new Error(`No code was sent: ${response.body}`);
    return code;
  }

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    messages,
    requestCode,
    /** Returns the headers of the new session. */
    async signIn(app: FastifyInstance, email: string) {
      const body = { email, code: await requestCode(app, email) };
      const response = await app.inject({ method: 'POST', url: '/auth/verify', body });
      return { authorization: `Bearer ${response.json().token}` };
    },
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

export function createWrongCode(code: string, offset = 1): string {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}
