import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { cleanText } from '@/domain/text';

/** Returns the function that asks before a named item is removed. An unnamed one goes at once. */
export function useConfirmRemoval(): (name: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return async (name) =>
    !cleanText(name) ||
    dialogs.confirmAction({
      title: t('wizard.remove.title', { name: cleanText(name) }),
      message: t('wizard.remove.message'),
      confirmLabel: t('wizard.remove.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
}
