import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { EmptyState, LoadingState } from '@/components/EmptyState';
import { TabScreen, TabScrollView } from '@/components/Screen';
import { joinParts } from '@/domain/text';
import { TripStops } from './TripStops';
import { useTrip } from './use-trip';

export function StopsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { trip, isLoading, choices, pickTrip } = useTrip();
  const [isChoosingTrip, setIsChoosingTrip] = useState(false);
  const openTripSheet = () => setIsChoosingTrip(true);

  const noTripState =
    choices.length > 0 ? (
      <EmptyState
        icon="map-outline"
        title={t('stops.noTrip.title')}
        message={t('stops.noTrip.chooseMessage')}
        action={{ label: t('stops.chooseTrip'), onPress: openTripSheet }}
      />
    ) : (
      <EmptyState
        icon="map-outline"
        title={t('stops.noTrip.title')}
        message={t('stops.noTrip.createMessage')}
        action={{
          label: t('stops.noTrip.create'),
          icon: 'add',
          onPress: () => router.push('/wizard/new'),
        }}
      />
    );

  return (
    <>
      {trip ? (
        <TripStops key={trip.id} trip={trip} onChooseTrip={openTripSheet} />
      ) : (
        <TabScreen title={t('common.tabs.stops')}>
          <TabScrollView>{isLoading ? <LoadingState /> : noTripState}</TabScrollView>
        </TabScreen>
      )}
      <ChoiceSheet<string>
        title={t('stops.chooseTrip')}
        isOpen={isChoosingTrip}
        choices={choices.map((summary) => ({
          value: summary.id,
          title: `${summary.originTown} → ${summary.destinationTown}`,
          subtitle: joinParts([summary.number ?? t('common.status.draft'), summary.recipientName]),
        }))}
        value={trip?.id}
        onChoose={pickTrip}
        onClose={() => setIsChoosingTrip(false)}
      />
    </>
  );
}
