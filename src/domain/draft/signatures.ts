import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import type { DraftShipment, Signature } from '../types';
import { toShipmentContent } from './content';
import type { DraftContext, SignerRole } from './types';

export const SIGNER_ROLES = ['sender', 'driver'] as const;

export function findSignature(draft: DraftShipment, role: SignerRole): Signature | undefined {
  return draft.signatures.find((signature) => signature.role === role);
}

export function findMissingSigner(draft: DraftShipment): SignerRole | undefined {
  return SIGNER_ROLES.find((role) => !findSignature(draft, role));
}

function getFleetValues(draft: DraftShipment, context: DraftContext) {
  return pick(
    toShipmentContent(draft, context),
    'carrier',
    'vehiclePlate',
    'trailerPlate',
    'drivers',
  );
}

/** Replaces the signature of the same role, and keeps the order of SIGNER_ROLES. */
export function addSignature(
  draft: DraftShipment,
  signature: Signature,
  context: DraftContext,
): DraftShipment {
  const signatures = SIGNER_ROLES.flatMap((role) =>
    role === signature.role ? signature : (findSignature(draft, role) ?? []),
  );
  return { ...draft, signatures, signedFleetValues: getFleetValues(draft, context) };
}

export function removeSignatures({ signedFleetValues, ...draft }: DraftShipment): DraftShipment {
  return { ...draft, signatures: [] };
}

/** Compares what the documents would say, so that reformatting a number is not a change. */
export function hasSameContent(
  first: DraftShipment,
  second: DraftShipment,
  context: DraftContext,
): boolean {
  const [firstContent, secondContent] = [first, second].map((draft) =>
    omit(toShipmentContent(draft, context), 'signatures', 'correctsShipmentId'),
  );
  return isEqual(firstContent, secondContent);
}

/** Whether the fleet would now put other values on the documents than those that were signed. */
export function hasFleetChangedSinceSigning(draft: DraftShipment, context: DraftContext): boolean {
  const { signedFleetValues } = draft;
  return (
    signedFleetValues !== undefined && !isEqual(signedFleetValues, getFleetValues(draft, context))
  );
}
