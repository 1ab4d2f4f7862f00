import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormScrollView, type FormScrollViewHandle } from '@/components/FormScrollView';
import { IconCircle } from '@/components/Icon';
import { LegalLinks } from '@/components/LegalLinks';
import { Row } from '@/components/Row';
import { Screen, ScreenHeader, useGoBack } from '@/components/Screen';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccountState } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { FREE_SHIPMENT_COUNT } from '@/domain/quota';
import { formatDate } from '@/domain/time';
import { spacing } from '@/theme';
import { useProfile } from '../settings/use-profile';
import { ContactActions, ContactBanner, StoreActions } from './PaywallActions';
import { QuotaMeter } from './QuotaMeter';
import { usePurchase } from './use-purchase';
import { useQuota } from './use-quota';

const BENEFITS = [
  { name: 'unlimited', icon: 'infinite' },
  { name: 'offline', icon: 'cloud-offline-outline' },
  { name: 'storage', icon: 'lock-closed-outline' },
] as const;

function Benefits() {
  const { t } = useTranslation();
  return (
    <VStack gap={0}>
      {BENEFITS.map(({ name, icon }) => (
        <Row
          key={name}
          leading={<IconCircle name={icon} />}
          isStrong
          {...t(`paywall.benefits.${name}`, { returnObjects: true })}
        />
      ))}
    </VStack>
  );
}

function OfferHeading({ hasDraft }: { hasDraft: boolean }) {
  const { t } = useTranslation();
  const { usedCount, label } = useQuota();
  return (
    <VStack gap={spacing.sm} style={styles.heading}>
      <VStack gap={spacing.xs}>
        <QuotaMeter usedCount={usedCount} />
        <Text variant="labelStrong" color="textSecondary">
          {label}
        </Text>
      </VStack>
      <Text variant="largeTitle">{t('paywall.title')}</Text>
      <Text color="textSecondary">
        {hasDraft ? t('paywall.draftSaved') : t('paywall.offer', { limit: FREE_SHIPMENT_COUNT })}
      </Text>
    </VStack>
  );
}

function ActiveHeading({ isRestored }: { isRestored: boolean }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { planExpiresAt } = useProfile();
  const date = planExpiresAt && formatDate(planExpiresAt, clock.getTimeZone());
  return (
    <VStack gap={spacing.sm} style={styles.heading}>
      <HStack>
        <Badge
          tone="success"
          icon="checkmark-circle"
          label={date ? t('paywall.active.until', { date }) : t('settings.plan.paid')}
        />
      </HStack>
      <Text variant="largeTitle">
        {t(isRestored ? 'paywall.active.restoredTitle' : 'paywall.active.title')}
      </Text>
      <Text color="textSecondary">{t('paywall.active.message')}</Text>
    </VStack>
  );
}

export function PaywallScreen() {
  const { t } = useTranslation();
  const { dialogs, haptics } = useServices();
  const goBack = useGoBack();
  const hasDraft = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name.startsWith('wizard')),
  );
  const isPaid = useAccountState((state) => state.plan === 'paid');
  const purchase = usePurchase();
  const { failure, isStoreUnavailable } = purchase;
  const scrollView = useRef<FormScrollViewHandle>(null);

  useEffect(() => {
    if (failure) scrollView.current?.scrollToTop();
  }, [failure]);

  function finishPurchase() {
    haptics.playFeedback('success');
    dialogs.showToast(t('paywall.purchased'));
    goBack();
  }

  // The plan turns paid just before the action settles, and the offer stays until it has.
  if (isPaid && !purchase.pendingAction) {
    return (
      <Screen>
        <ScreenHeader leading="close" />
        <FormScrollView>
          <ActiveHeading isRestored={purchase.isRestored} />
          <Benefits />
          <Text variant="label" color="textSecondary">
            {t('paywall.active.manage')}
          </Text>
        </FormScrollView>
        <VStack gap={spacing.xs} style={styles.actions}>
          <Button
            label={t(hasDraft ? 'paywall.active.backToDraft' : 'common.done')}
            onPress={goBack}
          />
          <LegalLinks />
        </VStack>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader leading="close" />
      <FormScrollView ref={scrollView}>
        {failure && (
          <Banner tone="error" {...t(`paywall.failures.${failure}`, { returnObjects: true })} />
        )}
        <OfferHeading hasDraft={hasDraft} />
        {isStoreUnavailable && <ContactBanner />}
        <Benefits />
      </FormScrollView>
      <VStack gap={spacing.xs} style={styles.actions}>
        {isStoreUnavailable ? (
          <ContactActions purchase={purchase} />
        ) : (
          <StoreActions purchase={purchase} onPurchased={finishPurchase} />
        )}
        <LegalLinks />
      </VStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg },
  actions: { paddingHorizontal: spacing.margin, paddingTop: spacing.sm },
});
