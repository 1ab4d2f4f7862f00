import { randomUUID } from 'node:crypto';
import { createChosenLine } from '@dev/adr-fixtures';
import { createSampleDraft, sampleContext } from '@dev/sample-draft';
import { samples } from '@dev/samples';
import { createDangerousLine } from '@dev/samples/variants';
import { createDraft, createGoodsLine } from './create-draft';
import {
  applyEarlierGoods,
  applyVisitedPlace,
  createSuggestions,
  findSuggestions,
  getSignerNames,
} from './suggestions';

const { national, dangerousGoods } = samples;
const suggestions = createSuggestions([national, national, dangerousGoods]);

describe('suggestions', () => {
  it('finds a party once, ignoring accents, case and word order', () => {
    expect(findSuggestions(suggestions.parties, 'almela CERAMICAS')).toEqual([national.sender]);
  });

  it('offers the latest destinations first for an empty destination', () => {
    const [latestVisit] = findSuggestions(suggestions.places.destination, '');

    expect(latestVisit?.place).toEqual(national.destination);
  });

  it('fills the company that was at a chosen place', () => {
    const visit = { place: national.origin, party: national.sender };

    expect(
      applyVisitedPlace(createDraft(sampleContext, randomUUID), 'origin', visit),
    ).toMatchObject({
      origin: national.origin,
      sender: { name: national.sender.name, taxId: national.sender.taxId },
    });
  });

  it('replaces the company that was at the previous place', () => {
    const draft = createSampleDraft();
    const visit = { place: dangerousGoods.origin, party: dangerousGoods.sender };

    expect(applyVisitedPlace(draft, 'origin', visit).sender.name).toBe(visit.party.name);
  });

  it('offers who signed for a company, but not who signed on its behalf', () => {
    const signatures = national.signatures.map((signature) => ({
      ...signature,
      signerName: 'Vigilante',
      onBehalfOfReason: 'Nave cerrada',
    }));

    expect(getSignerNames([{ ...national, signatures }, national], national.sender.name)).toEqual([
      'Jordi Vila',
    ]);
  });
});

describe('applyEarlierGoods', () => {
  const emptyLine = createGoodsLine(randomUUID());
  const petrol = createDangerousLine({});

  it('fills an empty line with the goods, their ADR values and their quantities', () => {
    expect(applyEarlierGoods(emptyLine, petrol, 'es')).toMatchObject({
      id: emptyLine.id,
      packagingType: 'tank',
      weightKg: '23.680',
      otherQuantity: { amount: '32.000' },
      unNumber: 'UN 1203',
      adr: { hazardClass: '3' },
    });
  });

  it('copies no quantity once one is typed', () => {
    expect(applyEarlierGoods({ ...emptyLine, weightKg: '900' }, petrol, 'es')).toMatchObject({
      packages: '',
      weightKg: '900',
      otherQuantity: { amount: '' },
    });
  });

  it('does not copy what belonged to the earlier trip', () => {
    const adr = { isEmptyUncleaned: true, fillingDegreePercent: 80, furtherEntries: 'Lote 7' };
    const goods = createDangerousLine({ marks: 'Precinto 441', adr });

    expect(applyEarlierGoods(emptyLine, goods, 'es')).toMatchObject({
      marks: '',
      adr: { isEmptyUncleaned: false, fillingDegreePercent: '', furtherEntries: '' },
    });
  });

  it.each([
    ['no UN number', national.goods[0]!],
    ['the same UN number', petrol],
  ])('keeps the typed ADR values and marks for goods with %s', (_name, goods) => {
    const line = createChosenLine('UN1203', { marks: 'A-12', adr: { isWaste: true } });

    expect(applyEarlierGoods(line, goods, 'es')).toEqual({
      ...line,
      description: goods.description,
    });
  });

  it('does not pair dangerous goods with another UN number', () => {
    expect(applyEarlierGoods(createChosenLine('UN1090'), petrol, 'es').unNumber).toBe('UN 1203');
  });
});
