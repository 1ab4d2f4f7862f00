import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAccountState } from '@/contexts/account';
import { useComposeMail, useProfile } from '../settings/use-profile';
import type { Purchase } from './use-purchase';

export function StoreActions({
  purchase,
  onPurchased,
}: {
  purchase: Purchase;
  onPurchased(): void;
}) {
  const { t } = useTranslation();
  const { runAction, pendingAction } = purchase;
  const isPurchasing = pendingAction === 'purchase';

  // The user has paid already, so a second purchase is not offered.
  if (purchase.failure === 'notRecorded') {
    return <Button label={t('paywall.restore')} onPress={() => runAction('restore')} />;
  }

  function subscribe() {
    runAction('purchase', {
      onSuccess(outcome) {
        if (outcome === 'active') onPurchased();
      },
    });
  }

  return (
    <>
      <Button
        label={t(isPurchasing ? 'paywall.purchasing' : 'paywall.subscribe')}
        isLoading={isPurchasing}
        isDisabled={pendingAction === 'restore'}
        onPress={subscribe}
      />
      <Button
        variant="plain"
        isCompact
        label={t('paywall.restore')}
        isLoading={pendingAction === 'restore'}
        isDisabled={isPurchasing}
        onPress={() => runAction('restore')}
      />
    </>
  );
}

/** Without a store, the operator records the plan. */
export function ContactActions({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const email = useAccountState((state) => state.email);
  const { supportEmail } = useProfile();
  const composeMail = useComposeMail();
  return (
    <>
      {supportEmail ? (
        <Button
          icon="mail-outline"
          label={t('paywall.unavailable.write')}
          onPress={() => composeMail(supportEmail, t('paywall.unavailable.subject', { email }))}
        />
      ) : null}
      <Button
        variant={supportEmail ? 'plain' : 'primary'}
        isCompact={Boolean(supportEmail)}
        label={t('paywall.unavailable.checkPlan')}
        isLoading={purchase.pendingAction === 'checkPlan'}
        onPress={() => purchase.runAction('checkPlan')}
      />
    </>
  );
}

export function ContactBanner() {
  const { t } = useTranslation();
  const { supportEmail } = useProfile();
  const message = supportEmail
    ? t('paywall.unavailable.contact', { email: supportEmail })
    : t('paywall.unavailable.noContact');
  return <Banner tone="neutral" title={t('paywall.unavailable.title')} message={message} />;
}
