import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, Section } from '@/components/Card';
import { CarrierFields } from '@/components/fleet/CarrierFields';
import { FleetItemNameField } from '@/components/fleet/FleetItemNameField';
import { useFleetField } from '@/components/fleet/use-fleet-field';
import { FormScrollView, type FormScrollViewHandle } from '@/components/FormScrollView';
import { IdNumberField } from '@/components/IdNumberField';
import { Screen, ScreenFooter } from '@/components/Screen';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useConfirmDiscard } from '@/components/use-confirm-discard';
import { useAccount } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { HOME_COUNTRY_CODE } from '@/domain/countries';
import {
  carrierSchema,
  optionalPlateSchema,
  setDefault,
  toCarrierRecord,
  toFleetItemRecord,
} from '@/domain/fleet';
import { cleanText } from '@/domain/text';
import type { FleetDefaults } from '@/domain/types';
import { spacing } from '@/theme';

const initialValues = {
  name: '',
  taxId: '',
  address: '',
  countryCode: HOME_COUNTRY_CODE,
  licenceNumber: '',
  vehicle: '',
  trailer: '',
  driver: '',
  idNumber: '',
};
const validationSchema = carrierSchema.shape({
  vehicle: optionalPlateSchema,
  trailer: optionalPlateSchema,
});

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const { signOut } = useSession();
  const account = useAccount();
  const confirmDiscard = useConfirmDiscard();
  const scrollView = useRef<FormScrollViewHandle>(null);
  // Fixed ids, so that a second attempt after a failed write adds no duplicates.
  const [items] = useState(() =>
    (['vehicle', 'trailer', 'driver'] as const).map((kind) => ({ kind, id: crypto.createUuid() })),
  );

  async function saveProfile(values: typeof initialValues) {
    let defaults: FleetDefaults = {};
    for (const item of items.filter(({ kind }) => cleanText(values[kind]) !== '')) {
      await account.saveFleetRecord(
        toFleetItemRecord(item.kind, item.id, {
          name: values[item.kind],
          idNumber: values.idNumber,
        }),
      );
      defaults = setDefault(defaults, item, true);
    }
    await account.saveFleetRecord({ ...defaults, kind: 'defaults', id: 'defaults' });
    // Last, because a stored carrier ends the setup.
    await account.saveFleetRecord(toCarrierRecord(values));
  }

  const form = useFormik({
    initialValues,
    validationSchema,
    onSubmit: (values, { setStatus }) => saveProfile(values).catch(() => setStatus('saveFailed')),
  });
  const bindField = useFleetField(form);

  async function submitForm() {
    await form.submitForm();
    scrollView.current?.scrollToFirstError();
  }

  async function switchAccount() {
    if (!form.dirty || (await confirmDiscard())) await signOut();
  }

  return (
    <Screen>
      <FormScrollView ref={scrollView}>
        <VStack gap={spacing.sm} style={styles.heading}>
          <Text variant="largeTitle">{t('fleet.setup.title')}</Text>
          <Text color="textSecondary">{t('fleet.setup.message')}</Text>
        </VStack>
        <CarrierFields form={form} />
        <Section title={t('fleet.setup.firstItems')} footer={t('fleet.setup.firstItemsFooter')}>
          <Card>
            {items.map(({ kind }) => (
              <FleetItemNameField key={kind} kind={kind} {...bindField(kind)} />
            ))}
            {form.values.driver !== '' && <IdNumberField {...bindField('idNumber')} />}
          </Card>
        </Section>
        <Button variant="plain" label={t('fleet.setup.otherAccount')} onPress={switchAccount} />
      </FormScrollView>
      <ScreenFooter>
        <VStack style={styles.fill}>
          {form.status === 'saveFailed' && <Banner tone="error" title={t('common.saveFailed')} />}
          <Button
            label={t('fleet.setup.submit')}
            isLoading={form.isSubmitting}
            onPress={submitForm}
          />
        </VStack>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.margin }, fill: { flex: 1 } });
