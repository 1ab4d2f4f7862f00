import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Card, Section } from '@/components/Card';
import { HOME_COUNTRY_CODE } from '@/domain/countries';
import { getPlaceKey, setRoutePlace } from '@/domain/draft/parties';
import { chooseTown } from '@/domain/draft/postal-code';
import { applyVisitedPlace, findSuggestions, type Suggestions } from '@/domain/draft/suggestions';
import type { DraftPlace, PlaceRole } from '@/domain/draft/types';
import { joinParts } from '@/domain/text';
import type { DraftShipment } from '@/domain/types';
import { PlaceFields } from '../fields/PlaceFields';
import { SuggestionRow } from '../fields/SuggestionRow';
import { getSubsection, type FormSection } from '../form/form-section';
import { CurrentTownRow } from './CurrentTownRow';

type Props = { section: FormSection<DraftShipment>; role: PlaceRole; suggestions: Suggestions };

export function RoutePlaceCard({ section, role, suggestions }: Props) {
  const { t } = useTranslation();
  const placeSection = getSubsection(section, role);
  const { values: place, activePath, actions } = placeSection;

  function setPlace(nextPlace: DraftPlace) {
    actions.updateDraft((draft) => setRoutePlace(draft, role, nextPlace));
  }

  function renderEarlierPlaces(query: string) {
    return findSuggestions(suggestions.places[role], query)
      .filter((visit) => getPlaceKey(visit.place) !== getPlaceKey(place))
      .map((visit, index) => (
        <SuggestionRow
          key={index}
          title={joinParts([visit.place.town, visit.place.postalCode])}
          subtitle={joinParts([visit.party.name, visit.place.address], ', ')}
          onPress={() => {
            Keyboard.dismiss();
            actions.setActivePath(undefined);
            actions.updateDraft((draft) => applyVisitedPlace(draft, role, visit));
          }}
        />
      ));
  }

  return (
    <Section title={t(`wizard.route.${role}`)}>
      <Card isOutlined={activePath !== undefined}>
        <PlaceFields
          section={placeSection}
          showsCountry={
            section.values.scope === 'international' || place.countryCode !== HOME_COUNTRY_CODE
          }
          townSuggestions={activePath === 'town' && renderEarlierPlaces(place.town)}
          onChange={setPlace}
        />
        {activePath === 'address' && renderEarlierPlaces(`${place.town} ${place.address}`)}
        {role === 'origin' && !place.town && (
          <CurrentTownRow
            onFound={(town) =>
              actions.updateDraft((draft) =>
                setRoutePlace(draft, role, chooseTown(draft[role], town)),
              )
            }
          />
        )}
      </Card>
    </Section>
  );
}
