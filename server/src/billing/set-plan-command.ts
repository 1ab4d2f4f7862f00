import { parseArgs } from 'node:util';
import { Value } from 'typebox/value';
import { normalizeEmail } from '../auth/email-codes.ts';
import { loadDatabaseUrl } from '../config.ts';
import { createPool } from '../database/pool.ts';
import { runCommand } from '../run-command.ts';
import { CalendarDate } from '../schemas.ts';
import { getPlanStatus, setInvoicedPlan } from './subscriptions.ts';

const USAGE = 'Usage: npm run set-plan -- <email> <paid|free> [--until YYYY-MM-DD]';

function getExpiry(plan: string | undefined, lastDay: string | undefined): string {
  if (plan === 'free' && !lastDay) return '-infinity';
  if (plan !== 'paid') throw new Error(USAGE);
  if (!lastDay) return 'infinity';
  if (!Value.Check(CalendarDate, lastDay) || lastDay < new Date().toISOString().slice(0, 10)) {
    throw new Error(`--until must be a date from today on, as YYYY-MM-DD, not "${lastDay}"`);
  }
  return `${lastDay}T24:00:00Z`;
}

await runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { until: { type: 'string' } },
  });
  const [email, plan] = positionals;
  if (!email || positionals.length !== 2) throw new Error(USAGE);
  const expiresAt = getExpiry(plan, values.until);

  const pool = createPool(loadDatabaseUrl());
  const { rows } = await pool.query<{ accountId: string }>(
    'SELECT account_id AS "accountId" FROM users WHERE email = $1',
    [normalizeEmail(email)],
  );
  if (!rows[0]) throw new Error(`No account has the address ${email}; it must sign in once first`);
  await setInvoicedPlan(pool, rows[0].accountId, expiresAt);

  // A store subscription can keep the plan paid, so the result is read back.
  const status = await getPlanStatus(pool, rows[0].accountId);
  const expiry = status.planExpiresAt ? ` until ${status.planExpiresAt}` : '';
  console.log(`The plan of ${email} is ${status.plan}${expiry}`);
  await pool.end();
});
