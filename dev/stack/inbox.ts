import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { waitUntil } from './wait-until';

export type Inbox = Awaited<ReturnType<typeof startInbox>>;

/** Starts an SMTP server on loopback that keeps what it receives. `webPort` adds its web page. */
export async function startInbox({ smtpPort, webPort }: { smtpPort: number; webPort?: number }) {
  // An ES module, which the CommonJS that tsx and Playwright compile to cannot require.
  const { MailDev } = await import('maildev');
  const mailDirectory = await mkdtemp(path.join(tmpdir(), 'arriero-inbox-'));
  const mailDev = new MailDev({
    smtp: smtpPort,
    ip: '127.0.0.1',
    ...(webPort ? { web: webPort, webIp: '127.0.0.1' } : { disableWeb: true }),
    hideExtensions: ['STARTTLS'],
    mailDirectory,
    silent: true,
  });
  const { smtp } = await mailDev.start();
  const unreadCodes = new Map<string, string>();
  smtp.on('new', (email: { to: { address: string }[]; text?: string }) => {
    const code = email.text?.match(/\b\d{6}\b/)?.[0];
    if (code) for (const { address } of email.to) unreadCodes.set(address, code);
  });

  return {
    smtpUrl: `smtp://127.0.0.1:${smtpPort}`,
    /** Waits for a six-digit code sent to `email` that no earlier call has returned. */
    async readCode(email: string): Promise<string> {
      const code = await waitUntil(`a code sent to ${email}`, () => unreadCodes.get(email), 20_000);
      unreadCodes.delete(email);
      return code;
    },
    async stop(): Promise<void> {
      await mailDev.stop();
      await rm(mailDirectory, { recursive: true, force: true });
    },
  };
}
