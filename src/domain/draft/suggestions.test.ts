import { randomUUID } from 'node:crypto';
import { createSampleDraft, sampleContext } from '@dev/sample-draft';
import { samples } from '@dev/samples';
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

  it('fills earlier goods with their ADR values, and keeps a typed weight', () => {
    const line = { ...createGoodsLine(randomUUID()), weightKg: '900' };

    const filledLines = findSuggestions(suggestions.goods, 'gasolina').map((goods) =>
      applyEarlierGoods(line, goods, 'es'),
    );

    expect(filledLines).toMatchObject([
      { id: line.id, weightKg: '900', unNumber: 'UN 1203', adr: { hazardClass: '3' } },
    ]);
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
