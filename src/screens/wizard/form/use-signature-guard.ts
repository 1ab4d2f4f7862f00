import type { FormikProps } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import {
  hasSameContent,
  isFleetNewerThanSignatures,
  isSignedBeforeToday,
} from '@/domain/draft/signatures';
import type { DraftContext } from '@/domain/draft/types';
import type { DraftShipment } from '@/domain/types';

type ClearReason = 'edited' | 'fleetChanged' | 'dayChanged';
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
  const previousFleet = useRef(context.fleet);
  const isSigned = draft.signatures.length > 0;

  function applyUpdate(update: DraftUpdate) {
    formik.setFormikState((state) => ({ ...state, values: update(state.values) }));
  }

  function clearSignatures(reason: ClearReason) {
    applyUpdate((current) => ({ ...current, signatures: [] }));
    formik.setStatus(reason);
  }

  const clearStaleSignatures = useEffectEvent(() => {
    const previousContext = { ...context, fleet: previousFleet.current };
    previousFleet.current = context.fleet;
    if (!isSigned) return;
    if (isSignedBeforeToday(draft, context)) {
      clearSignatures('dayChanged');
    } else if (
      previousContext.fleet === context.fleet
        ? isFleetNewerThanSignatures(draft, context)
        : !hasSameContent({ draft, context: previousContext }, { draft, context })
    ) {
      clearSignatures('fleetChanged');
    }
  });
  const isFromEarlierDay = isSignedBeforeToday(draft, context);
  useEffect(() => clearStaleSignatures(), [context.fleet, isFromEarlierDay]);

  async function updateDraft(update: DraftUpdate) {
    if (!isSigned || hasSameContent({ draft, context }, { draft: update(draft), context })) {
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
