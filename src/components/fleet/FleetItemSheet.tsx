import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { getFleetItemName, type FleetItem, type FleetItemKind } from '@/domain/fleet';
import { Button } from '../Button';
import { Card } from '../Card';
import { IdNumberField } from '../IdNumberField';
import { SwitchRow } from '../Row';
import { Sheet } from '../Sheet';
import type { TextFieldHandle } from '../TextField';
import { useFormSheet } from '../use-form-sheet';
import { FleetItemNameField } from './FleetItemNameField';
import { SheetForm } from './SheetForm';
import { useFleetField } from './use-fleet-field';
import { useFleetItemForm } from './use-fleet-item-form';

type Props = { kind: FleetItemKind; item?: FleetItem; onSaved?(id: string): void; onClose(): void };

/** Adds or edits a vehicle, trailer or driver. Open while mounted. */
export function FleetItemSheet({ kind, item, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const account = useAccount();
  const form = useFleetItemForm(kind, item, (id) => {
    onSaved?.(id);
    onClose();
  });
  const bindField = useFleetField(form);
  const idNumberField = useRef<TextFieldHandle>(null);
  const sheet = useFormSheet(form.dirty, onClose);

  async function deleteItem(deletedItem: FleetItem) {
    const isConfirmed = await dialogs.confirmAction({
      title: t('fleet.confirmDelete.title', { name: getFleetItemName(deletedItem) }),
      message: t('fleet.confirmDelete.message'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await account
      .deleteFleetRecord(deletedItem.id)
      .then(onClose, () => form.setStatus('saveFailed'));
  }

  return (
    <Sheet {...sheet} size="full" title={t(item ? `fleet.${kind}.edit` : `fleet.${kind}.add`)}>
      <SheetForm
        form={form}
        secondaryAction={
          item && (
            <Button
              variant="destructive"
              label={t(`fleet.${kind}.delete`)}
              onPress={() => deleteItem(item)}
            />
          )
        }
      >
        <Card>
          <FleetItemNameField
            {...bindField('name')}
            onSubmitEditing={() => idNumberField.current?.focus()}
            kind={kind}
            autoFocus={!item}
            returnKeyType={kind === 'driver' ? undefined : 'done'}
          />
          {kind === 'driver' && <IdNumberField {...bindField('idNumber')} ref={idNumberField} />}
        </Card>
        <Card>
          <SwitchRow
            title={t('fleet.accountDefault')}
            subtitle={t('fleet.accountDefaultHint')}
            isOn={form.values.isAccountDefault}
            onChange={(isOn) => form.setFieldValue('isAccountDefault', isOn)}
          />
          <SwitchRow
            title={t('fleet.phoneDefault')}
            subtitle={t('fleet.phoneDefaultHint')}
            isOn={form.values.isPhoneDefault}
            onChange={(isOn) => form.setFieldValue('isPhoneDefault', isOn)}
          />
        </Card>
      </SheetForm>
    </Sheet>
  );
}
