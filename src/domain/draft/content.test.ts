import { createSampleDraft, sampleContext } from '@dev/sample-draft';
import { samples } from '@dev/samples';
import * as fc from 'fast-check';
import { setIn } from 'formik';
import { toUploadableRecord } from '@/api/schemas';
import type { DraftShipment } from '../types';
import { toShipmentContent } from './content';
import { setRoutePlace } from './parties';
import { toStorableDraft } from './stored-text';
import { getDraftErrors, getInvalidSteps } from './validation';

const getContent = (draft: DraftShipment) => toShipmentContent(draft, sampleContext);
const isValid = (draft: DraftShipment) =>
  getInvalidSteps(getDraftErrors(draft, sampleContext)).length === 0;

describe('toShipmentContent', () => {
  it('restores the content of the shipment that a draft was copied from', () => {
    const { draftId, signatures, ...content } = getContent(createSampleDraft());

    expect(samples.national).toMatchObject(content);
  });

  it('gives a party with no address of its own the route’s', () => {
    const draft = setIn(createSampleDraft(), 'origin.address', 'Camí Fondo 2');

    expect(getContent(draft).sender.address.address).toBe('Camí Fondo 2');
  });

  it('case 2: compacts a Spanish tax ID', () => {
    const draft = setIn(createSampleDraft(), 'sender.taxId', 'es b-12.345.674');

    expect(getContent(draft).contractualShipper.taxId).toBe('B12345674');
  });

  it('case 3: accepts foreign tax IDs and postal codes, and keeps them as typed', () => {
    const address = { town: 'Maia', postalCode: '4470-177', address: 'Rua 1', countryCode: 'PT' };
    const sender = { name: 'Transportes Ribeirinho Lda', taxId: '509999999', address };
    const destination = {
      town: 'Perpignan',
      postalCode: '66000',
      address: 'ZI',
      countryCode: 'FR',
    };
    const draft = setRoutePlace(createSampleDraft({ sender }), 'destination', destination);

    expect(isValid(draft)).toBe(true);
    expect(getContent(draft)).toMatchObject({ scope: 'international', sender, destination });
  });

  it('case 6: composes accents and removes stray spaces', () => {
    const draft = setIn(createSampleDraft(), 'recipient.name', '  Mun\u0303oz \u00a0SL\u200b');

    expect(getContent(draft).recipient.name).toBe('Muñoz SL');
  });

  it('leaves out the CMR’s values once the trip is national again', () => {
    const content = getContent(createSampleDraft({ scope: 'national' }, samples.international));

    expect(content.cmr).toBeUndefined();
    expect(content.goods.filter((line) => line.statisticalNumber)).toEqual([]);
  });

  it('drops the exemption claim of a load without dangerous goods', () => {
    expect(getContent(createSampleDraft({ claimsAdrExemption: true })).claimsAdrExemption).toBe(
      false,
    );
  });
});

describe('any typed draft', () => {
  const PLACE_PATHS = ['origin', 'destination', 'sender.address', 'contractualShipper.address'];
  const TEXT_PATHS = [
    ...PLACE_PATHS.flatMap((path) => [`${path}.town`, `${path}.postalCode`, `${path}.address`]),
    ...['sender', 'recipient', 'contractualShipper'].flatMap((role) => [
      `${role}.name`,
      `${role}.taxId`,
    ]),
    ...[
      'description',
      'packages',
      'marks',
      'weightKg',
      'otherQuantity.amount',
      'statisticalNumber',
      'unNumber',
      'adr.technicalName',
      'adr.chemicalName',
      'adr.fillingDegreePercent',
      'adr.furtherEntries',
    ].map((path) => `goods.0.${path}`),
    ...['companions.0.name', 'companions.0.idNumber', 'specialPermitNumber', 'price.amountEur'],
    ...['observations', 'carrierReservations', 'cmr.senderInstructions'],
  ];
  const typedText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[0-9]{1,5}([.,][0-9]{0,4})?$/),
    // U+0958 becomes two characters in NFC, which takes a full field over the limit.
    fc.constantFrom(
      '',
      ' ',
      '\n',
      '\0',
      '\u200b',
      'a\ud83d',
      '\u0958'.repeat(2000),
      `a${'😀'.repeat(1500)}`,
    ),
  );
  const edit = fc.oneof(
    { weight: 4, arbitrary: fc.tuple(fc.constantFrom(...TEXT_PATHS), typedText) },
    fc.tuple(
      fc.constant('contractualShipperRole'),
      fc.constantFrom('', 'sender', 'recipient', 'other'),
    ),
    fc.tuple(fc.constantFrom('goods.0.adr.isEmptyUncleaned', 'claimsAdrExemption'), fc.boolean()),
    fc.tuple(fc.constant('trailerId'), fc.constantFrom('', null)),
  );
  const typedDraft = fc
    .tuple(fc.constantFrom(...Object.values(samples)), fc.array(edit, { maxLength: 3 }))
    .map(([shipment, edits]) =>
      edits.reduce<DraftShipment>(
        (draft, [path, value]) => setIn(draft, path, value),
        createSampleDraft(
          { companions: [{ name: '', idNumber: '' }], signatures: shipment.signatures },
          shipment,
        ),
      ),
    );
  const parameters = { seed: 1, numRuns: 300 };

  it('can be stored', () => {
    fc.assert(
      fc.property(typedDraft, (draft) => {
        expect(() => toUploadableRecord('DraftShipment', toStorableDraft(draft))).not.toThrow();
      }),
      parameters,
    );
  });

  it('makes a record that the server accepts, if it passes validation', () => {
    const { id, status, updatedAt, number, verifyToken, publicUrl, timeZone, issuedAt, events } =
      samples.national;
    const issueFields = {
      id,
      status,
      updatedAt,
      number,
      verifyToken,
      publicUrl,
      timeZone,
      issuedAt,
      events,
      rejectedEvents: [],
    };

    fc.assert(
      fc.property(typedDraft.filter(isValid), (draft) => {
        const record = { ...getContent(draft), ...issueFields };
        expect(() => toUploadableRecord('IssuedShipment', record)).not.toThrow();
      }),
      parameters,
    );
  });
});
