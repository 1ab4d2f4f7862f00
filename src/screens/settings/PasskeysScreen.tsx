import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState, LoadingState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { useServices } from '@/contexts/services';
import { formatDateTime } from '@/domain/time';
import { SettingsPage } from './SettingsPage';
import { usePasskeys } from './use-passkeys';

export function PasskeysScreen() {
  const { t } = useTranslation();
  const { clock, dialogs } = useServices();
  const { list, addition, removal, reloadList, isSupported } = usePasskeys();
  const describeInstant = (instant: string) => ({
    date: formatDateTime(instant, clock.getTimeZone()),
  });

  function addPasskey() {
    removal.reset();
    addition.mutate(undefined, {
      onSuccess(result) {
        if (result === 'added') dialogs.showToast(t('settings.passkeys.addedToast'));
      },
    });
  }

  async function removePasskey(id: string) {
    const isConfirmed = await dialogs.confirmAction({
      title: t('settings.passkeys.removeQuestion'),
      message: t('settings.passkeys.removeMessage'),
      confirmLabel: t('settings.passkeys.remove'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    addition.reset();
    removal.mutate(id);
  }

  return (
    <SettingsPage
      title={t('settings.passkeys.title')}
      message={t('settings.passkeys.message')}
      footer={
        isSupported && (
          <Button
            icon="add"
            label={t('settings.passkeys.add')}
            isLoading={addition.isPending}
            onPress={addPasskey}
          />
        )
      }
    >
      {!isSupported && <Banner tone="neutral" title={t('settings.passkeys.unsupported')} />}
      {addition.data === 'refused' && (
        <Banner
          tone="error"
          title={t('settings.passkeys.refused')}
          message={t('settings.passkeys.refusedMessage')}
        />
      )}
      {(list.isError || addition.isError || removal.isError) && (
        <Banner
          tone="error"
          title={t('common.unreachable')}
          action={list.isError ? { label: t('common.retry'), onPress: reloadList } : undefined}
        />
      )}
      {list.isPending && <LoadingState />}
      {list.data?.length === 0 && (
        <EmptyState icon="key-outline" title={t('settings.passkeys.emptyTitle')} />
      )}
      {Boolean(list.data?.length) && (
        <Card>
          {list.data?.map(({ id, createdAt, lastUsedAt }) => (
            <Row
              key={id}
              icon="key-outline"
              title={t('settings.passkeys.added', describeInstant(createdAt))}
              subtitle={
                lastUsedAt
                  ? t('settings.passkeys.lastUsed', describeInstant(lastUsedAt))
                  : t('settings.passkeys.neverUsed')
              }
              trailing={
                <IconButton
                  icon="trash-outline"
                  variant="inset"
                  label={t('settings.passkeys.removeLabel', describeInstant(createdAt))}
                  isDisabled={removal.isPending}
                  onPress={() => removePasskey(id)}
                />
              }
            />
          ))}
        </Card>
      )}
    </SettingsPage>
  );
}
