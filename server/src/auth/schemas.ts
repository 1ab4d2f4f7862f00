import { Type } from 'typebox';
import { createObject, DateTime, Uuid } from '../schemas.ts';

/** One bare address: the characters of a list, a comment or a display name are refused. */
export const Email = Type.String({
  maxLength: 254,
  pattern: "^\\s*[\\w.!#$%&'*+/=?^`{|}~-]+@[\\p{L}\\p{M}\\d-]+(\\.[\\p{L}\\p{M}\\d-]+)+\\s*$",
});

/** Six digits, with the spaces or hyphens of a pasted code. */
export const EmailCode = Type.String({ maxLength: 20, pattern: '^[\\s-]*(\\d[\\s-]*){6}$' });

export const SessionToken = Type.Object({ token: Type.String() });

/** WebAuthn JSON, which the app passes on unread and @simplewebauthn/server validates. */
const WebAuthnJson = Type.Unsafe<object>({ type: 'object', additionalProperties: true });

export const PasskeyChallenge = Type.Object({ challengeId: Uuid, options: WebAuthnJson });

export const PasskeyResponse = createObject({ challengeId: Uuid, credential: WebAuthnJson });

export const Passkey = Type.Object({
  id: Uuid,
  createdAt: DateTime,
  lastUsedAt: Type.Optional(DateTime),
});
