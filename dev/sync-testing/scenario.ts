import * as fc from 'fast-check';
import type { Fault } from '../faults';

const HOUR_MS = 3_600_000;

const COMMAND_WEIGHTS = {
  editDraft: 4,
  deleteDraft: 1,
  issue: 4,
  issueOpenDraft: 2,
  correct: 2,
  deliver: 2,
  deliverAfterClosing: 1,
  signDelivery: 1,
  changeVehicle: 3,
  changeTrailer: 3,
  cancel: 2,
  editFleet: 1,
  deleteFleetRecord: 1,
  sync: 6,
  toggleNetwork: 2,
  advanceTime: 2,
  revokeTokens: 1,
  deliverLateRequests: 1,
  scheduleCrash: 3,
};

export type CommandType = keyof typeof COMMAND_WEIGHTS;

/** With `late`, the phone sees a failure and the server receives the request some time later. */
export type NetworkFault = Fault | { type: 'late' } | undefined;

const commandArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([type, weight]) => ({
      arbitrary: fc.constant(type as CommandType),
      weight,
    })),
  ),
  isSecondPhone: fc.boolean(),
  /** Selects the command's record, delay or number of writes before the crash. */
  choice: fc.nat(11),
  /** How far the sync in progress runs before the next command. */
  microtaskCount: fc.nat(60),
});

const faultArbitrary: fc.Arbitrary<NetworkFault> = fc.oneof(
  { arbitrary: fc.constant(undefined), weight: 3 },
  {
    arbitrary: fc.constantFrom<NetworkFault[]>(
      { type: 'dropRequest' },
      { type: 'loseResponse' },
      { type: 'loseResponse' },
      { type: 'refuse', status: 500 },
      { type: 'captivePortal' },
      { type: 'late' },
    ),
    weight: 1,
  },
);

// The largest negative skew puts the phone in the previous year.
const skewArbitrary = fc.constantFrom(0, 0, HOUR_MS, -HOUR_MS, 48 * HOUR_MS, -480 * HOUR_MS);

export const scenarioArbitrary = fc.record({
  clockSkewsMs: fc.tuple(skewArbitrary, skewArbitrary),
  commands: fc.array(commandArbitrary, { minLength: 1, maxLength: 50, size: 'max' }),
  /** Applied to successive requests, cyclically. */
  faults: fc.array(faultArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
});

export type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Command = Scenario['commands'][number];
