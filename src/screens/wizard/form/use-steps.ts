import isEmpty from 'lodash/isEmpty';
import { useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import type { FormScrollViewHandle } from '@/components/FormScrollView';
import { useServices } from '@/contexts/services';
import { STEPS } from '@/domain/draft/types';
import { getInvalidSteps } from '@/domain/draft/validation';
import type { DraftForm } from './use-draft-form';

export function useSteps(form: DraftForm, scrollView: RefObject<FormScrollViewHandle | null>) {
  const { haptics } = useServices();
  const step = form.draft.draftStep;
  const [furthestStep, setFurthestStep] = useState(step);
  const [returnsToSummary, setReturnsToSummary] = useState(false);

  function showStep(nextStep: number) {
    Keyboard.dismiss();
    form.actions.setActivePath(undefined);
    form.actions.setValue('draftStep', nextStep);
    setFurthestStep(Math.max(furthestStep, nextStep));
    if (nextStep === STEPS.signatures) setReturnsToSummary(false);
    scrollView.current?.scrollToTop();
  }

  function revealErrors(invalidStep: number) {
    form.revealErrors(invalidStep);
    scrollView.current?.scrollToFirstError();
  }

  return {
    step,
    returnsToSummary,
    /** Visited steps, other than the current one, that have errors. */
    incompleteSteps: getInvalidSteps(form.errors).filter(
      (invalidStep) => invalidStep !== step && invalidStep <= furthestStep,
    ),
    goBack: () => showStep(step - 1),
    goForward() {
      if (isEmpty(form.errors[step])) {
        showStep(returnsToSummary ? STEPS.signatures : step + 1);
      } else {
        haptics.playFeedback('error');
        revealErrors(step);
      }
    },
    /** Opens a step from the summary, to which its main button then returns. */
    editStep(editedStep: number) {
      showStep(editedStep);
      setReturnsToSummary(true);
      revealErrors(editedStep);
    },
  };
}
