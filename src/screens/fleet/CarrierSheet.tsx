import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Card';
import { CarrierFields } from '@/components/fleet/CarrierFields';
import { SheetForm } from '@/components/fleet/SheetForm';
import { Sheet } from '@/components/Sheet';
import { useFormSheet } from '@/components/use-form-sheet';
import { useAccount } from '@/contexts/account';
import { carrierSchema, toCarrierRecord, type CarrierValues } from '@/domain/fleet';

/** Open while mounted. */
export function CarrierSheet({ carrier, onClose }: { carrier: CarrierValues; onClose(): void }) {
  const { t } = useTranslation();
  const account = useAccount();
  const form = useFormik({
    initialValues: carrier,
    validationSchema: carrierSchema,
    onSubmit: (values, { setStatus }) =>
      account.saveFleetRecord(toCarrierRecord(values)).then(onClose, () => setStatus('saveFailed')),
  });
  const sheet = useFormSheet(form.dirty, onClose);
  return (
    <Sheet {...sheet} size="full" title={t('fleet.carrier.title')}>
      <SheetForm form={form}>
        <Section footer={t('fleet.carrier.issuedNote')}>
          <CarrierFields form={form} />
        </Section>
      </SheetForm>
    </Sheet>
  );
}
