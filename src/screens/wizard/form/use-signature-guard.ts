import type { FormikProps } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import {
  hasFleetChangedSinceSigning,
  hasSameContent,
  removeSignatures,
} from '@/domain/draft/signatures';
import type { DraftContext } from '@/domain/draft/types';
import type { DraftShipment } from '@/domain/types';

type ClearReason = 'edited' | 'fleetChanged';
type DraftUpdate = (draft: DraftShipment) => DraftShipment;

/** A signature belongs to what was signed: any change to that clears the signatures. */
export function useSignatureGuard(
  formik: Pick<FormikProps<DraftShipment>, 'values' | 'status' | 'setFormikState' | 'setStatus'>,
  context: DraftContext,
) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const draft = formik.values;
  const clearReason: ClearReason | undefined = formik.status;
  const isAsking = useRef(false);
  const isSigned = draft.signatures.length > 0;

  function applyUpdate(update: DraftUpdate) {
    formik.setFormikState((state) => ({ ...state, values: update(state.values) }));
  }

  function clearSignatures(reason: ClearReason) {
    applyUpdate(removeSignatures);
    formik.setStatus(reason);
  }

  const clearStaleSignatures = useEffectEvent(() => {
    if (hasFleetChangedSinceSigning(draft, context)) clearSignatures('fleetChanged');
  });
  useEffect(() => clearStaleSignatures(), [context.fleet]);

  async function updateDraft(update: DraftUpdate) {
    if (!isSigned || hasSameContent(draft, update(draft), context)) {
      applyUpdate(update);
      return;
    }
    if (isAsking.current) return;
    isAsking.current = true;
    const isConfirmed = await dialogs.confirmAction({
      title: t('wizard.clearSignatures.title'),
      message: t('wizard.clearSignatures.message'),
      confirmLabel: t('wizard.clearSignatures.confirm'),
      cancelLabel: t('wizard.clearSignatures.cancel'),
      isDestructive: true,
    });
    isAsking.current = false;
    if (!isConfirmed) return;
    applyUpdate(update);
    clearSignatures('edited');
  }

  return { updateDraft, clearReason: isSigned ? undefined : clearReason };
}
