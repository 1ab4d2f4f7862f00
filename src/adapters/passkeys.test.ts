import { get } from 'react-native-passkeys';
import { passkeys } from './passkeys';

jest.mock('react-native-passkeys', () => ({ get: jest.fn() }));

const getNativeCredential = get as jest.Mock;

test.each([
  ['Android', Object.assign(new Error('UserCancelled'), { code: 'Passkey Get' })],
  ['iOS', Object.assign(new Error('The operation failed'), { code: 'ERR_USER_CANCELLED' })],
])('a cancellation on %s resolves to null', async (_platform, error) => {
  getNativeCredential.mockRejectedValue(error);
  expect(await passkeys.getCredential({})).toBeNull();
});

test('any other failure rejects', async () => {
  getNativeCredential.mockRejectedValue(new Error('NoCredentials'));
  await expect(passkeys.getCredential({})).rejects.toThrow('NoCredentials');
});

test('the nulls of a native record become WebAuthn JSON', async () => {
  getNativeCredential.mockResolvedValue({
    id: 'abc',
    authenticatorAttachment: null,
    clientExtensionResults: null,
    response: { signature: 'def', userHandle: null },
  });
  expect(await passkeys.getCredential({})).toStrictEqual({
    id: 'abc',
    clientExtensionResults: {},
    response: { signature: 'def' },
  });
});
