import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '@/components/Button';
import { FormScrollView, type FormScrollViewHandle } from '@/components/FormScrollView';
import { Screen, useGoBack } from '@/components/Screen';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useConfirmDiscard } from '@/components/use-confirm-discard';
import { useRecentShipments } from '@/contexts/recent-shipments';
import { useServices } from '@/contexts/services';
import { toReturnTrip } from '@/domain/draft/duplicate';
import { findMissingSigner } from '@/domain/draft/signatures';
import { createSuggestions } from '@/domain/draft/suggestions';
import { STEPS, type SignerRole } from '@/domain/draft/types';
import { getInvalidSteps } from '@/domain/draft/validation';
import type { DraftShipment, IssuedShipment } from '@/domain/types';
import { spacing } from '@/theme';
import { CargoStep } from './cargo/CargoStep';
import { useAutosave } from './form/use-autosave';
import { useDraftForm } from './form/use-draft-form';
import { useIssue } from './form/use-issue';
import { useSteps } from './form/use-steps';
import { PassengersStep } from './passengers/PassengersStep';
import { RouteStep } from './route/RouteStep';
import { SignaturesStep } from './signatures/SignaturesStep';
import { getStepName } from './step-names';
import { WizardFooter } from './WizardFooter';
import { WizardHeader } from './WizardHeader';

export type WizardProps = {
  initialDraft: DraftShipment;
  isStored: boolean;
  /** The shipment that the draft was just copied from. */
  original?: IssuedShipment;
};

export function Wizard({ initialDraft, isStored, original }: WizardProps) {
  const { t } = useTranslation();
  const { dialogs, haptics } = useServices();
  const leaveScreen = useGoBack();
  const confirmDiscard = useConfirmDiscard();
  const scrollView = useRef<FormScrollViewHandle>(null);
  const recentShipments = useRecentShipments(original);
  const suggestions = useMemo(() => createSuggestions(recentShipments), [recentShipments]);

  const form = useDraftForm(initialDraft);
  const { draft } = form;
  const steps = useSteps(form, scrollView);
  const { step } = steps;
  const { saveStatus, saveDraft } = useAutosave(draft, isStored);
  const issue = useIssue(form, {
    saveDraft,
    onInvalidStep: steps.editStep,
  });
  const { isIssuing } = issue;
  const [signingRole, setSigningRole] = useState<SignerRole>();
  const missingSigner = findMissingSigner(draft);

  async function closeWizard() {
    if (isIssuing) return;
    const status = await saveDraft();
    if (status === 'failed' && !(await confirmDiscard())) return;
    if (status === 'saved') dialogs.showToast(t('wizard.draftSaved'));
    leaveScreen();
  }

  const handleBackButton = useLatestCallback(() => {
    if (step === STEPS.route) void closeWizard();
    else if (!isIssuing) steps.goBack();
    return true;
  });
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackButton);
      return () => subscription.remove();
    }, [handleBackButton]),
  );

  function showReturnTrip() {
    haptics.playFeedback('selection');
    form.actions.updateDraft(toReturnTrip);
  }

  function changeSigningRole(role: SignerRole | undefined) {
    const canSign = getInvalidSteps(form.errors).length === 0;
    setSigningRole(canSign ? role : undefined);
    if (canSign || !role) return;
    haptics.playFeedback('error');
    dialogs.showToast(t('wizard.summary.completeFirst'));
    form.revealErrors(STEPS.cargo);
    scrollView.current?.scrollToTop();
  }

  const isLastStep = step === STEPS.signatures;
  const stepProps = { section: form.getSection(step), context: form.context, suggestions };

  return (
    <Screen>
      <WizardHeader
        step={step}
        incompleteSteps={steps.incompleteSteps}
        saveStatus={saveStatus}
        onClose={closeWizard}
      />
      <FormScrollView ref={scrollView}>
        <VStack gap={spacing.lg} style={isIssuing && styles.locked}>
          <HStack wraps style={styles.titleRow}>
            <Text variant="title">{t(`wizard.steps.${getStepName(step)}`)}</Text>
            {isLastStep && original && !draft.correctsShipmentId && (
              <Button
                variant="secondary"
                isCompact
                icon="swap-vertical"
                label={t('wizard.summary.returnTrip')}
                onPress={showReturnTrip}
              />
            )}
          </HStack>
          {step === STEPS.route && <RouteStep {...stepProps} />}
          {step === STEPS.passengers && <PassengersStep {...stepProps} />}
          {step === STEPS.cargo && <CargoStep {...stepProps} />}
          {isLastStep && (
            <SignaturesStep
              form={form}
              recentShipments={recentShipments}
              onEditStep={steps.editStep}
              signingRole={signingRole}
              onChangeSigningRole={changeSigningRole}
            />
          )}
        </VStack>
      </FormScrollView>
      <WizardFooter
        steps={steps}
        issue={issue}
        errorCount={Object.keys(stepProps.section.errors).length}
        isSigned={!missingSigner}
        hasSaveFailed={saveStatus === 'failed'}
        onSign={() => changeSigningRole(missingSigner)}
        onRetrySave={saveDraft}
        onShowErrors={() => scrollView.current?.scrollToFirstError()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
  titleRow: { justifyContent: 'space-between' },
});
