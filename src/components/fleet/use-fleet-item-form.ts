import { useFormik } from 'formik';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useAccount, useAccountState } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import {
  createFleetItemSchema,
  getFleetItemName,
  listFleetItems,
  setDefault,
  toFleetItemRecord,
  type FleetItem,
  type FleetItemKind,
} from '@/domain/fleet';

/** The form that edits `item`, or adds a record of `kind` without one. */
export function useFleetItemForm(
  kind: FleetItemKind,
  item: FleetItem | undefined,
  onSaved: (id: string) => void,
) {
  const { crypto } = useServices();
  const account = useAccount();
  const fleet = useAccountState((state) => state.fleet);
  const [id] = useState(() => item?.id ?? crypto.createUuid());
  const otherItems = listFleetItems(fleet, kind).filter((other) => other.id !== id);

  const [initialValues] = useState({
    name: item ? getFleetItemName(item) : '',
    idNumber: item?.kind === 'driver' ? item.idNumber : '',
    isAccountDefault: item ? fleet.accountDefaults[`${kind}Id`] === id : otherItems.length === 0,
    isPhoneDefault: fleet.phoneDefaults[`${kind}Id`] === id,
  });

  async function saveItem(values: typeof initialValues) {
    await account.saveFleetRecord(toFleetItemRecord(kind, id, values));
    const accountDefaults = setDefault(
      fleet.accountDefaults,
      { kind, id },
      values.isAccountDefault,
    );
    if (!isEqual(accountDefaults, fleet.accountDefaults)) {
      await account.saveFleetRecord({ ...accountDefaults, kind: 'defaults', id: 'defaults' });
    }
    await account.savePhoneDefaults(
      setDefault(fleet.phoneDefaults, { kind, id }, values.isPhoneDefault),
    );
  }

  return useFormik({
    initialValues,
    validationSchema: createFleetItemSchema(kind, otherItems),
    onSubmit: (values, { setStatus }) =>
      saveItem(values).then(
        () => onSaved(id),
        () => setStatus('saveFailed'),
      ),
  });
}
