import isEqual from 'lodash/isEqual';
import type { DraftShipment, Signature } from '../types';
import { toShipmentContent } from './content';
import { getFleetSelection } from './fleet-selection';
import { isBeforeToday } from './schedule';
import type { DraftContext, SignerRole } from './types';

export const SIGNER_ROLES = ['sender', 'driver'] as const;

export function findSignature(draft: DraftShipment, role: SignerRole): Signature | undefined {
  return draft.signatures.find((signature) => signature.role === role);
}

export function isFullySigned(draft: DraftShipment): boolean {
  return SIGNER_ROLES.every((role) => findSignature(draft, role));
}

/** Replaces the signature of the same role, and keeps the order of SIGNER_ROLES. */
export function addSignature(draft: DraftShipment, signature: Signature): DraftShipment {
  const signatures = SIGNER_ROLES.flatMap((role) =>
    role === signature.role ? signature : (findSignature(draft, role) ?? []),
  );
  return { ...draft, signatures };
}

/** Compares what the documents would say, so that reformatting a number is not a change. */
export function hasSameContent(
  first: { draft: DraftShipment; context: DraftContext },
  second: { draft: DraftShipment; context: DraftContext },
): boolean {
  const [firstContent, secondContent] = [first, second].map(({ draft, context }) =>
    toShipmentContent({ ...draft, signatures: [] }, context),
  );
  return isEqual(firstContent, secondContent);
}

export function isSignedBeforeToday(draft: DraftShipment, context: DraftContext): boolean {
  return draft.signatures.some(({ signedAt }) => isBeforeToday(signedAt, context));
}

/** Whether a fleet record that the draft names was edited or deleted after a signature. */
export function isFleetNewerThanSignatures(draft: DraftShipment, context: DraftContext): boolean {
  const { carrier, vehicle, trailer, drivers } = getFleetSelection(draft, context.fleet);
  const records = [carrier, vehicle, ...drivers, ...(draft.trailerId ? [trailer] : [])];
  return draft.signatures.some(({ signedAt }) =>
    records.some((record) => {
      if (!record) return true;
      const updatedTime = Date.parse(record.updatedAt);
      // A time in the future comes from another phone's clock and would refuse every signature.
      return updatedTime > Date.parse(signedAt) && updatedTime <= context.now.getTime();
    }),
  );
}
