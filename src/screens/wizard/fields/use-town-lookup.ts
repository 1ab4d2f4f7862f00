import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApi } from '@/contexts/session';
import {
  fillFromTown,
  findUnambiguousTown,
  isLookedUp,
  type TownCandidate,
} from '@/domain/draft/postal-code';
import { toDocumentText } from '@/domain/draft/stored-text';
import type { DraftPlace } from '@/domain/draft/types';

export const LOOKUP_DELAY_MS = 250;
const MIN_TOWN_LENGTH = 2;

/**
 * Looks up the town of `place` while `isEnabled`, and fills the code of an unambiguous one.
 * The query's key is the current town, so a late answer never lands on a newer one.
 */
export function useTownLookup(
  place: DraftPlace,
  isEnabled: boolean,
  onChange: (place: DraftPlace) => void,
) {
  const api = useApi();
  const town = toDocumentText(place.town);
  const [settledTown, setSettledTown] = useState(town);

  useEffect(() => {
    const timer = setTimeout(() => setSettledTown(town), LOOKUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [town]);

  const query = useQuery({
    queryKey: ['postal', place.countryCode, town],
    async queryFn({ signal }) {
      const { data, error } = await api.GET('/postal', {
        params: { query: { town, country: place.countryCode } },
        signal,
      });
      if (!data) throw new Error(`GET /postal failed: ${error?.code}`);
      return data.candidates;
    },
    enabled: isEnabled && town === settledTown && town.length >= MIN_TOWN_LENGTH,
    staleTime: Infinity,
    retry: false,
    networkMode: 'always',
  });
  const candidates = isEnabled ? query.data : undefined;

  // Only an answer fills the code. If every render did, the user could not empty the field.
  const fillCode = useEffectEvent((towns: TownCandidate[]) => {
    const candidate = findUnambiguousTown(towns);
    if (candidate && !isLookedUp(place)) onChange(fillFromTown(place, candidate));
  });
  useEffect(() => {
    if (candidates) fillCode(candidates);
  }, [candidates]);

  return { candidates, hasFailed: isEnabled && query.isError };
}
