import isEmpty from 'lodash/isEmpty';
import mapKeys from 'lodash/mapKeys';
import { getExemptionError, hasDangerousGoods } from '../adr/draft';
import { getAdrErrors, type AdrContext } from '../adr/validation';
import { getCalendarDate } from '../time';
import type { DraftGoodsLine, DraftShipment } from '../types';
import { needsQuantity } from './content';
import {
  companionSchema,
  getPackagesSchema,
  getPartySchema,
  getPriceSchema,
  getQuantitySchema,
  getSchemaErrors,
  placeSchema,
  toErrorKey,
  type ErrorCode,
  type FieldErrors,
} from './field-schemas';
import { getFleetSelection } from './fleet-selection';
import { crossesBorder, getShipperRole, isEmptyPlace, resolveParty } from './parties';
import { isBeforeToday } from './schedule';
import { STEPS, type DraftContext, type PartyRole } from './types';

/** The errors of each step, by step number. The last step has no field of its own. */
export type DraftErrors = Record<number, FieldErrors>;

/** The server's limit is 1 MB. The rest is for the signatures and the events. */
const MAX_DRAFT_BYTES = 800_000;

function prefixPaths(prefix: string, errors: FieldErrors): FieldErrors {
  return mapKeys(errors, (_error, path) => `${prefix}.${path}`);
}

function mergeListErrors<Item>(
  listPath: string,
  items: readonly Item[],
  getItemErrors: (item: Item) => FieldErrors,
): FieldErrors {
  const errors = items.map((item, index) =>
    prefixPaths(`${listPath}.${index}`, getItemErrors(item)),
  );
  return Object.assign({}, ...errors);
}

function toFieldErrors(codes: Record<string, ErrorCode | false>): FieldErrors {
  return Object.fromEntries(
    Object.entries(codes).flatMap(([path, code]) => (code ? [[path, toErrorKey(code)]] : [])),
  );
}

function getRouteErrors(draft: DraftShipment, context: DraftContext): FieldErrors {
  const departureDate = getCalendarDate(draft.departureAt, context.timeZone);
  return {
    ...prefixPaths('origin', getSchemaErrors(placeSchema, draft.origin)),
    ...prefixPaths('destination', getSchemaErrors(placeSchema, draft.destination)),
    ...toFieldErrors({
      scope: crossesBorder(draft)
        ? draft.scope === 'national' && 'scopeCrossesBorder'
        : draft.scope === 'international' && 'scopeWithinCountry',
      loadingAt: isBeforeToday(draft.loadingAt, context) && 'loadingInPast',
      departureAt:
        Date.parse(draft.departureAt) < Date.parse(draft.loadingAt) && 'departureBeforeLoading',
      expectedDeliveryDate: draft.expectedDeliveryDate < departureDate && 'deliveryBeforeDeparture',
    }),
  };
}

function getPassengerErrors(draft: DraftShipment, { fleet }: DraftContext): FieldErrors {
  const { carrier, vehicle, trailer, drivers } = getFleetSelection(draft, fleet);
  const [firstDriverId, secondDriverId] = draft.driverIds;
  const secondDriverCode =
    secondDriverId === firstDriverId ? 'driverRepeated' : !drivers[1] && 'driverDeleted';
  return {
    ...toFieldErrors({
      carrier: !carrier && 'carrierRequired',
      vehicleId: !vehicle && (draft.vehicleId ? 'vehicleDeleted' : 'vehicleRequired'),
      trailerId:
        draft.trailerId !== null &&
        !trailer &&
        (draft.trailerId ? 'trailerDeleted' : 'trailerRequired'),
      'driverIds.0': !drivers[0] && (firstDriverId ? 'driverDeleted' : 'driverRequired'),
      'driverIds.1': secondDriverId !== undefined && secondDriverCode,
    }),
    ...mergeListErrors('companions', draft.companions, (companion) =>
      getSchemaErrors(companionSchema, companion),
    ),
  };
}

function getPartyErrors(draft: DraftShipment, role: PartyRole): FieldErrors {
  const schema = getPartySchema(
    draft.contractualShipperRole !== '' && role === getShipperRole(draft),
  );
  // An address that follows the route is checked in the route step.
  const followsRoute = role !== 'contractualShipper' && isEmptyPlace(draft[role].address);
  return prefixPaths(
    role,
    getSchemaErrors(followsRoute ? schema.omit(['address']) : schema, resolveParty(draft, role)),
  );
}

// An edit replaces only its own line's object, so a keystroke validates one line of up to 200.
const lineErrorCache = new WeakMap<DraftGoodsLine, { context: AdrContext; errors: FieldErrors }>();

function getLineErrors(line: DraftGoodsLine, context: AdrContext) {
  const { adrTable, language, scope } = context;
  const cached = lineErrorCache.get(line);
  if (
    cached?.context.adrTable === adrTable &&
    cached.context.language === language &&
    cached.context.scope === scope
  ) {
    return cached.errors;
  }
  const errors = {
    ...getSchemaErrors(getPackagesSchema(language), line),
    ...(needsQuantity(line) && getSchemaErrors(getQuantitySchema(language), line)),
    ...getAdrErrors(line, context),
  };
  lineErrorCache.set(line, { context, errors });
  return errors;
}

function isOversized(draft: DraftShipment): boolean {
  const json = JSON.stringify(draft);
  const mayBeOversized = json.length * 3 > MAX_DRAFT_BYTES;
  return mayBeOversized && new TextEncoder().encode(json).length > MAX_DRAFT_BYTES;
}

function getCargoErrors(draft: DraftShipment, { adrTable, language }: DraftContext): FieldErrors {
  const { goods, price, scope } = draft;
  const exemptionError =
    draft.claimsAdrExemption && hasDangerousGoods(goods) && getExemptionError(goods, language);
  return {
    ...getPartyErrors(draft, 'sender'),
    ...getPartyErrors(draft, 'recipient'),
    ...(draft.contractualShipperRole === 'other' && getPartyErrors(draft, 'contractualShipper')),
    ...toFieldErrors({
      contractualShipperRole: draft.contractualShipperRole === '' && 'shipperRequired',
      goodsList: goods.length === 0 ? 'goodsRequired' : isOversized(draft) && 'tooMuchText',
    }),
    ...mergeListErrors('goods', goods, (line) =>
      getLineErrors(line, { adrTable, language, scope }),
    ),
    ...(exemptionError && { claimsAdrExemption: exemptionError }),
    ...(price.kind === 'amount' &&
      prefixPaths('price', getSchemaErrors(getPriceSchema(language), price))),
  };
}

export function getDraftErrors(draft: DraftShipment, context: DraftContext): DraftErrors {
  return {
    [STEPS.route]: getRouteErrors(draft, context),
    [STEPS.passengers]: getPassengerErrors(draft, context),
    [STEPS.cargo]: getCargoErrors(draft, context),
  };
}

export function getInvalidSteps(errors: DraftErrors): number[] {
  return Object.values(STEPS).filter((step) => !isEmpty(errors[step]));
}
