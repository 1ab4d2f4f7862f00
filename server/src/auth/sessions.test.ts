import { beforeEach, expect, test } from 'vitest';
import { createTestUser, type TestUser } from '../../test/app.ts';
import { setUpApp } from '../../test/suite.ts';
import { createSession } from './sessions.ts';

type Phone = Pick<TestUser, 'headers'>;

const app = await setUpApp();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(app);
});

async function getStatusCodes(...phones: Phone[]): Promise<number[]> {
  const responses = await Promise.all(
    phones.map(({ headers }) => app.inject({ url: '/me', headers })),
  );
  return responses.map(({ statusCode }) => statusCode);
}

async function addSecondPhone(): Promise<Phone> {
  return { headers: { authorization: `Bearer ${await createSession(app.pool, user.userId)}` } };
}

async function advanceDays(dayCount: number): Promise<void> {
  await app.pool.query(
    'UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $1)',
    [dayCount],
  );
}

async function readSessionRow() {
  const query = 'SELECT xmin::text, * FROM sessions WHERE user_id = $1';
  return (await app.pool.query(query, [user.userId])).rows[0];
}

test('a token expires after 90 days unused', async () => {
  await advanceDays(90);
  expect(await getStatusCodes(user)).toEqual([401]);
});

test('a use restarts the 90 days', async () => {
  await advanceDays(89);
  await getStatusCodes(user);
  await advanceDays(89);
  expect(await getStatusCodes(user)).toEqual([200]);
});

test('a request on the day of the last use writes nothing', async () => {
  const before = await readSessionRow();
  await getStatusCodes(user);
  expect(await readSessionRow()).toEqual(before);
});

test('the stored value is not a usable token', async () => {
  const storedValue = (await readSessionRow()).token_hash.toString('base64url');
  const headers = { authorization: `Bearer ${storedValue}` };
  expect(await getStatusCodes({ headers })).toEqual([401]);
});

test("signing out ends this phone's session only", async () => {
  const secondPhone = await addSecondPhone();
  await app.inject({ method: 'DELETE', url: '/auth/session', headers: user.headers });
  expect(await getStatusCodes(user, secondPhone)).toEqual([401, 200]);
});

test("signing out the other phones keeps this one and other users' sessions", async () => {
  const [secondPhone, otherUser] = [await addSecondPhone(), await createTestUser(app)];
  await app.inject({ method: 'DELETE', url: '/auth/other-sessions', headers: user.headers });
  expect(await getStatusCodes(user, secondPhone, otherUser)).toEqual([200, 401, 200]);
});
