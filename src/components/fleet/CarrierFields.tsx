import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { CountryField } from '../CountryField';
import { TextField } from '../TextField';
import { useFleetField, type FleetForm } from './use-fleet-field';

export function CarrierFields({ form }: { form: FleetForm }) {
  const { t } = useTranslation();
  const bindField = useFleetField(form);
  const country = bindField('countryCode');
  return (
    <Card>
      <TextField
        {...bindField('name')}
        label={t('fleet.carrier.name')}
        autoCapitalize="words"
        textContentType="organizationName"
      />
      <TextField
        {...bindField('taxId')}
        label={t('fleet.carrier.taxId')}
        autoCapitalize="characters"
        maxLength={30}
      />
      <TextField
        {...bindField('address')}
        label={t('fleet.carrier.address')}
        placeholder={t('fleet.carrier.addressPlaceholder')}
        autoComplete="street-address"
      />
      <CountryField value={country.value} onChange={country.onChangeText} />
      <TextField
        {...bindField('licenceNumber')}
        label={t('fleet.carrier.licenceNumber')}
        placeholder={t('common.optional')}
        autoCapitalize="characters"
        maxLength={40}
      />
    </Card>
  );
}
