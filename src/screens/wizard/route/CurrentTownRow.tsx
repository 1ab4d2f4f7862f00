import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { useApi } from '@/contexts/session';
import type { TownCandidate } from '@/domain/draft/postal-code';
import { SuggestionRow } from '../fields/SuggestionRow';

/** It unmounts when the user types a town, and `onFound` is then not called. */
export function CurrentTownRow({ onFound }: { onFound(town: TownCandidate): void }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const api = useApi();

  const { mutate, isPending, isError, data } = useMutation({
    async mutationFn() {
      const position = await location.getCurrentPosition();
      if (position === 'denied') return position;
      const query = { lat: position.lat, lng: position.lng };
      const response = await api.GET('/postal/nearest', { params: { query } });
      if (!response.data?.candidate) throw new Error('GET /postal/nearest returned no candidate');
      return response.data.candidate;
    },
    networkMode: 'always',
  });

  function getStatusText() {
    if (isPending) return t('postal.locating');
    if (isError) return t('postal.locationFailed');
    return data === 'denied' ? t('postal.locationDenied') : undefined;
  }

  return (
    <SuggestionRow
      icon="navigate-outline"
      title={t('postal.useCurrentTown')}
      subtitle={getStatusText()}
      onPress={() => mutate(undefined, { onSuccess: (town) => town !== 'denied' && onFound(town) })}
    />
  );
}
