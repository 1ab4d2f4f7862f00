import isEmpty from 'lodash/isEmpty';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { TextField } from '@/components/TextField';
import { useLanguage } from '@/contexts/settings';
import { formatAddress } from '@/domain/address';
import { getShipperRole, isEmptyPlace, resolveParty, toDraftParty } from '@/domain/draft/parties';
import { findSuggestions } from '@/domain/draft/suggestions';
import type { PartyRole } from '@/domain/draft/types';
import { formatTaxId, isValidTaxId } from '@/domain/identifiers';
import { joinParts } from '@/domain/text';
import type { Party } from '@/domain/types';
import { PlaceFields } from '../fields/PlaceFields';
import { SuggestionRow } from '../fields/SuggestionRow';
import { useUnfolded } from '../fields/use-unfolded';
import { getSubsection, useFields } from '../form/form-section';
import type { StepProps } from '../step-props';

type Props = Pick<StepProps, 'section' | 'suggestions'> & { role: PartyRole };

/** One row for a party that is already known, and its fields once tapped. */
export function PartyCard({ section, role, suggestions }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const partySection = getSubsection(section, role);
  const addressSection = getSubsection(partySection, 'address');
  const { bindText, setField } = useFields(partySection);
  const { activePath, actions, errors } = partySection;
  const party = resolveParty(section.values, role);
  const { countryCode } = party.address;

  const [isUnfolded, setIsUnfolded] = useUnfolded(false, !party.name || !isEmpty(errors));
  const [isAddressUnfolded, setIsAddressUnfolded] = useUnfolded(
    isEmptyPlace(party.address),
    !isEmpty(addressSection.errors),
  );
  const label = t(`wizard.cargo.${role}`);
  const taxIdBinding = bindText('taxId');
  const earlierParties =
    activePath === 'name' ? findSuggestions(suggestions.parties, party.name) : [];

  function chooseParty(earlierParty: Party) {
    Keyboard.dismiss();
    actions.setActivePath(undefined);
    actions.setValue(role, toDraftParty(earlierParty, role, section.values));
    setIsUnfolded(false);
    setIsAddressUnfolded(false);
  }

  if (!isUnfolded) {
    return (
      <Card>
        <Row
          label={label}
          title={party.name}
          subtitle={joinParts([party.taxId, party.address.town])}
          onPress={() => setIsUnfolded(true)}
        />
      </Card>
    );
  }
  return (
    <Card isOutlined={activePath !== undefined}>
      <TextField
        {...bindText('name')}
        label={label}
        placeholder={t('wizard.cargo.partyName')}
        autoCapitalize="words"
        maxLength={200}
      />
      {earlierParties.map((earlierParty, index) => (
        <SuggestionRow
          key={index}
          title={earlierParty.name}
          subtitle={joinParts([earlierParty.taxId, formatAddress(earlierParty.address, language)])}
          onPress={() => chooseParty(earlierParty)}
        />
      ))}
      <TextField
        {...taxIdBinding}
        label={t('wizard.cargo.taxId')}
        aria-label={`${label}: ${t('wizard.cargo.taxId')}`}
        placeholder={t(
          role === getShipperRole(section.values)
            ? 'wizard.cargo.taxIdExample'
            : 'wizard.cargo.taxIdHint',
        )}
        autoCapitalize="characters"
        maxLength={40}
        onBlur={() => {
          if (isValidTaxId(party.taxId, countryCode))
            setField('taxId', formatTaxId(party.taxId, countryCode));
          taxIdBinding.onBlur();
        }}
      />
      {isAddressUnfolded ? (
        <PlaceFields
          section={addressSection}
          showsCountry
          onChange={(place) => setField('address', place)}
        />
      ) : (
        <Row
          label={t('postal.address')}
          title={formatAddress(party.address, language)}
          onPress={() => {
            setField('address', party.address);
            setIsAddressUnfolded(true);
          }}
        />
      )}
    </Card>
  );
}
