import { useMutation } from '@tanstack/react-query';
import { usePreventRemove } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { formatRoute } from '@/domain/history';
import type { EventInput, IssuedShipment } from '@/domain/types';
import { spacing } from '@/theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { FormScrollView, type FormScrollViewHandle } from '../FormScrollView';
import { Screen, ScreenFooter, ScreenHeader, useGoBack } from '../Screen';
import { VStack } from '../Stack';
import { Text } from '../Text';
import { useConfirmDiscard } from '../use-confirm-discard';

type Props = {
  shipment: IssuedShipment;
  title: string;
  submitLabel: string;
  isDirty: boolean;
  /** Lets the event be submitted after another phone has closed the shipment. It is then kept unapplied. */
  canSubmitWhenClosed?: boolean;
  onDiscard?(): void;
  /** Returns the event, or undefined after showing the form's errors. */
  createEvent(): EventInput | undefined;
  children: ReactNode;
};

/** A screen whose fields add a version to a shipment on the road. */
export function EventForm({
  shipment,
  title,
  submitLabel,
  isDirty,
  canSubmitWhenClosed,
  onDiscard,
  createEvent,
  children,
}: Props) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const account = useAccount();
  const goBack = useGoBack();
  const confirmDiscard = useConfirmDiscard();
  const scrollView = useRef<FormScrollViewHandle>(null);

  const [isLeaving, setIsLeaving] = useState(false);
  const allowRemoval = usePreventRemove(isDirty && !isLeaving, async ({ repeat }) => {
    // A version that is being printed is stored whatever the answer.
    if (submission.isPending || !(await confirmDiscard())) return;
    onDiscard?.();
    setIsLeaving(true);
    repeat();
  });

  const submission = useMutation({
    async mutationFn() {
      const event = createEvent();
      if (!event) {
        haptics.playFeedback('error');
        scrollView.current?.scrollToFirstError();
        return;
      }
      await account.appendEvent(shipment.id, event);
      haptics.playFeedback('success');
      setIsLeaving(true);
      allowRemoval();
      goBack();
    },
  });

  const isClosed = shipment.status !== 'issued' && !submission.isPending && !isLeaving;
  const isDisabled = isClosed && !canSubmitWhenClosed;
  return (
    <Screen>
      <ScreenHeader leading="back" title={shipment.number} />
      <FormScrollView ref={scrollView}>
        <VStack gap={spacing.xs}>
          <Text variant="title">{title}</Text>
          <Text color="textSecondary">
            {formatRoute(shipment.origin.town, shipment.destination.town)}
          </Text>
        </VStack>
        {children}
      </FormScrollView>
      <ScreenFooter>
        <VStack style={{ flex: 1 }}>
          {isClosed && (
            <Banner
              tone="warning"
              title={t('shipments.closed.title')}
              message={t(
                isDisabled ? 'shipments.closed.message' : 'shipments.closed.deliveryMessage',
              )}
            />
          )}
          {submission.isError && !isDisabled && (
            <Banner tone="error" title={t('shipments.eventFailed')} />
          )}
          <Button
            label={submitLabel}
            isDisabled={isDisabled}
            isLoading={submission.isPending}
            onPress={submission.mutate}
          />
        </VStack>
      </ScreenFooter>
    </Screen>
  );
}
