import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { CountryField } from '@/components/CountryField';
import { Row } from '@/components/Row';
import { FieldRow, TextField } from '@/components/TextField';
import {
  chooseTown,
  findTownOfPlace,
  isLookedUp,
  setCountry,
  setTown,
  setTypedCode,
  type TownCandidate,
} from '@/domain/draft/postal-code';
import type { DraftPlace } from '@/domain/draft/types';
import { joinParts } from '@/domain/text';
import { useFields, type FormSection } from '../form/form-section';
import { PostalCodeChoice } from './PostalCodeChoice';
import { SuggestionRow } from './SuggestionRow';
import { useTownLookup } from './use-town-lookup';

const MAX_COMPLETION_COUNT = 4;

type Props = {
  section: FormSection<DraftPlace>;
  showsCountry: boolean;
  /** Rows for the town field, shown above the towns that the server suggests. */
  townSuggestions?: ReactNode;
  onChange(place: DraftPlace): void;
};

/** The rows of an address in a `Card`. The postal code fills in from the town. */
export function PlaceFields({ section, showsCountry, townSuggestions, onChange }: Props) {
  const { t } = useTranslation();
  const { bindText } = useFields(section);
  const { values: place, activePath } = section;
  const addressField = useRef<{ focus(): void }>(null);
  const [isEdited, setIsEdited] = useState(false);
  const { candidates, hasFailed } = useTownLookup(place, isEdited, onChange);

  const town = candidates && findTownOfPlace(place, candidates);
  const isUnresolved = !isLookedUp(place) && !place.postalCode;
  const exactMatches = candidates?.filter(({ isExactMatch }) => isExactMatch) ?? [];
  const hasNoCode = hasFailed || candidates?.length === 0 || town?.postalCode === '';

  function listOfferedTowns(): TownCandidate[] {
    // A shared name keeps asking after the user has moved on to the address.
    if (isUnresolved && exactMatches.length > 1) return exactMatches;
    if (activePath !== 'town' || town) return [];
    return candidates?.slice(0, MAX_COMPLETION_COUNT) ?? [];
  }

  function editPlace(editedPlace: DraftPlace) {
    setIsEdited(true);
    onChange(editedPlace);
  }

  return (
    <Card style={styles.rows}>
      {showsCountry && (
        <CountryField
          value={place.countryCode}
          onChange={(code) => editPlace(setCountry(place, code))}
        />
      )}
      <FieldRow>
        <TextField
          {...bindText('town')}
          label={t('postal.town')}
          placeholder={t('wizard.route.townPlaceholder')}
          autoCapitalize="words"
          maxLength={100}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => addressField.current?.focus()}
          onChangeText={(text) => editPlace(setTown(place, text))}
          style={styles.town}
        />
        <TextField
          {...bindText('postalCode')}
          label={t('postal.postalCode')}
          placeholder={t(hasNoCode ? 'common.optional' : 'wizard.route.postalCodePlaceholder')}
          keyboardType={place.countryCode === 'ES' ? 'number-pad' : 'default'}
          autoCapitalize="characters"
          maxLength={16}
          onChangeText={(text) => onChange(setTypedCode(place, text))}
          style={styles.postalCode}
        />
      </FieldRow>
      {townSuggestions}
      {listOfferedTowns().map((candidate) => (
        <SuggestionRow
          key={`${candidate.town} ${candidate.lat} ${candidate.lng}`}
          icon="location-outline"
          title={joinParts([candidate.town, candidate.postalCode])}
          subtitle={candidate.province}
          onPress={() => {
            onChange(chooseTown(place, candidate));
            addressField.current?.focus();
          }}
        />
      ))}
      {town && town.otherPostalCodes.length > 0 && (
        <PostalCodeChoice
          town={town}
          value={place.postalCode}
          onChange={(postalCode) => onChange({ ...place, postalCode })}
        />
      )}
      {hasNoCode && !place.postalCode && (
        <Row subtitle={t(hasFailed ? 'postal.offline' : 'postal.miss')} />
      )}
      <TextField
        {...bindText('address')}
        ref={addressField}
        label={t('postal.address')}
        placeholder={t('postal.addressPlaceholder')}
        autoCapitalize="words"
        maxLength={300}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Only the dividers of a card, since these rows sit inside another.
  rows: { borderWidth: 0, paddingHorizontal: 0, backgroundColor: 'transparent' },
  town: { flex: 3 },
  postalCode: { flex: 2 },
});
