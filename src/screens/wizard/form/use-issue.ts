import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { useAccount } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { toShipmentContent } from '@/domain/draft/content';
import { getDraftErrors, getInvalidSteps } from '@/domain/draft/validation';
import type { DraftForm } from './use-draft-form';

type Options = { saveDraft(): Promise<unknown>; onInvalidStep(step: number): void };

export function useIssue(form: DraftForm, { saveDraft, onInvalidStep }: Options) {
  const account = useAccount();
  const router = useRouter();
  const { clock, haptics } = useServices();
  const [isIssuing, setIsIssuing] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  // State alone would let a second tap through before the next render.
  const isLocked = useRef(false);

  async function issueShipment() {
    if (isLocked.current) return;
    // Midnight may have passed since the last render.
    const context = { ...form.context, now: clock.getNow() };
    const [invalidStep] = getInvalidSteps(getDraftErrors(form.draft, context));
    if (invalidStep) return onInvalidStep(invalidStep);

    isLocked.current = true;
    setIsIssuing(true);
    setFailure(undefined);
    try {
      await saveDraft();
      const result = await account.issueShipment(toShipmentContent(form.draft, context));
      if (result.status === 'issued') {
        haptics.playFeedback('success');
        return router.replace(`/shipment/${result.shipment.id}`);
      }
      router.push('/paywall');
    } catch (error) {
      haptics.playFeedback('error');
      setFailure(error);
    }
    isLocked.current = false;
    setIsIssuing(false);
  }

  return { issueShipment, isIssuing, failure };
}
