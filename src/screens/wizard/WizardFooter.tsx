import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { ScreenFooter } from '@/components/Screen';
import { HStack, VStack } from '@/components/Stack';
import { STEPS } from '@/domain/draft/types';
import { sizes, spacing } from '@/theme';
import type { useIssue } from './form/use-issue';
import type { useSteps } from './form/use-steps';
import { IssueFailureBanner } from './IssueFailureBanner';

type Props = {
  steps: ReturnType<typeof useSteps>;
  issue: ReturnType<typeof useIssue>;
  /** The errors showing in this step. They disable Next, and may be scrolled out of view. */
  errorCount: number;
  isSigned: boolean;
  hasSaveFailed: boolean;
  onSign(): void;
  onRetrySave(): void;
  onShowErrors(): void;
};

export function WizardFooter({
  steps,
  issue,
  errorCount,
  isSigned,
  hasSaveFailed,
  onSign,
  onRetrySave,
  onShowErrors,
}: Props) {
  const { t } = useTranslation();
  const isLastStep = steps.step === STEPS.signatures;
  const hasIssueFailed = isLastStep && issue.failure !== undefined;
  return (
    <ScreenFooter>
      <VStack gap={spacing.sm} style={styles.fill}>
        {hasIssueFailed && <IssueFailureBanner error={issue.failure} />}
        {hasSaveFailed && !hasIssueFailed && (
          <Banner
            tone="error"
            title={t('common.saveFailed')}
            action={{ label: t('common.retry'), onPress: onRetrySave }}
          />
        )}
        <HStack gap={10} style={styles.buttons}>
          {steps.step > STEPS.route && (
            <Button
              variant="secondary"
              label={t('common.back')}
              isDisabled={issue.isIssuing}
              onPress={steps.goBack}
            />
          )}
          {isLastStep && !isSigned && (
            <Button
              icon="create-outline"
              label={t('signature.sign')}
              onPress={onSign}
              style={styles.fill}
            />
          )}
          {isLastStep && isSigned && (
            <Button
              label={t(issue.isIssuing ? 'wizard.issuing' : 'wizard.issue')}
              isLoading={issue.isIssuing}
              onPress={issue.issueShipment}
              style={styles.fill}
            />
          )}
          {!isLastStep && (
            <Button
              label={t(steps.returnsToSummary ? 'common.done' : 'common.next')}
              isDisabled={errorCount > 0}
              onPress={steps.goForward}
              style={styles.fill}
            />
          )}
          {errorCount > 0 && (
            <IconButton
              icon="alert-circle"
              variant="destructive"
              label={t('wizard.showErrors', { count: errorCount })}
              onPress={onShowErrors}
              style={styles.errorButton}
            />
          )}
        </HStack>
      </VStack>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  buttons: { alignItems: 'stretch' },
  errorButton: { width: sizes.button, height: sizes.button },
});
