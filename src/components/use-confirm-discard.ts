import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';

/** Returns the function that asks whether unsaved input may be lost. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return () =>
    dialogs.confirmAction({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
