import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { CountryField } from '../CountryField';
import { TextField, type TextFieldHandle } from '../TextField';
import { useFleetField, type FleetForm } from './use-fleet-field';

export function CarrierFields({ form }: { form: FleetForm }) {
  const { t } = useTranslation();
  const bindField = useFleetField(form);
  const country = bindField('countryCode');
  const taxIdField = useRef<TextFieldHandle>(null);
  const addressField = useRef<TextFieldHandle>(null);
  const licenceField = useRef<TextFieldHandle>(null);
  return (
    <Card>
      <TextField
        {...bindField('name')}
        onSubmitEditing={() => taxIdField.current?.focus()}
        label={t('fleet.carrier.name')}
        autoCapitalize="words"
        textContentType="organizationName"
      />
      <TextField
        {...bindField('taxId')}
        ref={taxIdField}
        onSubmitEditing={() => addressField.current?.focus()}
        label={t('fleet.carrier.taxId')}
        autoCapitalize="characters"
        maxLength={30}
      />
      <TextField
        {...bindField('address')}
        ref={addressField}
        onSubmitEditing={() => licenceField.current?.focus()}
        label={t('fleet.carrier.address')}
        placeholder={t('fleet.carrier.addressPlaceholder')}
        autoComplete="street-address"
      />
      <CountryField value={country.value} onChange={country.onChangeText} />
      <TextField
        {...bindField('licenceNumber')}
        ref={licenceField}
        returnKeyType="done"
        label={t('fleet.carrier.licenceNumber')}
        placeholder={t('common.optional')}
        autoCapitalize="characters"
        maxLength={40}
      />
    </Card>
  );
}
