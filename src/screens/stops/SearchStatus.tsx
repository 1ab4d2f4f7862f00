import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { WIDE_SEARCH_RADIUS_KM } from '@/domain/route-points';
import type { StopSearch } from './use-route-stops';

type Props = {
  search: StopSearch;
  radiusKm: number;
  /** The map leaves no room for an icon. */
  hasIcon: boolean;
  onWiden(): void;
  onClearFilter(): void;
  onChooseTrip(): void;
};

/** Says why the list is empty, and what to do next. */
export function SearchStatus({ search, radiusKm, hasIcon, ...actions }: Props) {
  const { t } = useTranslation();
  const { result, failure, unknownTown, retry } = search;
  const getIcon = (icon: IconName) => (hasIcon ? icon : undefined);

  if (failure && !result?.stops.length) {
    return (
      <EmptyState
        icon={getIcon(failure === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline')}
        title={t(`stops.${failure}.title`)}
        message={t(`stops.${failure}.message`)}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  if (unknownTown) {
    return (
      <EmptyState
        icon={getIcon('help-circle-outline')}
        title={t('stops.unknownTown.title')}
        message={t('stops.unknownTown.message', { town: unknownTown })}
        action={{ label: t('stops.chooseTrip'), onPress: actions.onChooseTrip }}
      />
    );
  }
  if (!result) return <LoadingState message={t('stops.searching')} />;
  if (result.stops.length > 0) {
    return (
      <EmptyState
        title={t('stops.noMatch.title')}
        action={{ label: t('stops.noMatch.action'), onPress: actions.onClearFilter }}
      />
    );
  }
  if (!result.isAreaCovered) {
    return (
      <EmptyState
        icon={getIcon('map-outline')}
        title={t('stops.noData.title')}
        message={t('stops.noData.message')}
        action={{ label: t('stops.chooseTrip'), onPress: actions.onChooseTrip }}
      />
    );
  }
  const widenAction = {
    label: t('stops.searchWithin', { radiusKm: WIDE_SEARCH_RADIUS_KM }),
    onPress: actions.onWiden,
  };
  return (
    <EmptyState
      icon={getIcon('search-outline')}
      title={t('stops.noneNearby.title')}
      message={t('stops.noneNearby.message', { radiusKm })}
      action={radiusKm < WIDE_SEARCH_RADIUS_KM ? widenAction : undefined}
    />
  );
}
