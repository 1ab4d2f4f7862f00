import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount, useAccountState, useShipment } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import type { ShipmentSummary } from '@/domain/summary';
import { getCalendarDate } from '@/domain/time';
import { findCurrentTrip } from './trips';

const MAX_TRIP_COUNT = 50;

function isPlannable({ status, originTown, destinationTown }: ShipmentSummary): boolean {
  return (status === 'issued' || status === 'draft') && Boolean(originTown && destinationTown);
}

/** Returns the trip that the user picked or else the current one, and those to pick from. */
export function useTrip() {
  const account = useAccount();
  const { clock } = useServices();
  const [pickedId, pickTrip] = useState<string>();
  const choices = useAccountState(({ summaries }) =>
    summaries.filter(isPlannable).slice(0, MAX_TRIP_COUNT),
  );

  const issuedIds = choices.filter(({ status }) => status === 'issued').map(({ id }) => id);
  const currentTripId = useQuery({
    queryKey: ['currentTrip', issuedIds, getCalendarDate(clock.getNow(), clock.getTimeZone())],
    async queryFn() {
      const shipments = await Promise.all(issuedIds.map((id) => account.loadShipment(id)));
      const issued = shipments.flatMap((shipment) =>
        shipment?.status === 'issued' ? shipment : [],
      );
      return findCurrentTrip(issued, clock.getNow(), clock.getTimeZone())?.id ?? '';
    },
    placeholderData: keepPreviousData,
    retry: false,
  });

  const tripId = choices.find(({ id }) => id === pickedId)?.id ?? currentTripId.data;
  const { shipment: trip, isLoading } = useShipment(tripId ?? '');
  return { trip, isLoading: isLoading || currentTripId.isPending, choices, pickTrip };
}
