import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ScreenHeader } from '@/components/Screen';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useColors } from '@/contexts/settings';
import { maxFontScale, radius, spacing } from '@/theme';
import type { SaveStatus } from './form/use-autosave';
import { getStepName, STEP_NAMES } from './step-names';

type Props = {
  step: number;
  incompleteSteps: readonly number[];
  saveStatus: SaveStatus;
  onClose(): void;
};

const SAVE_ICONS = { saved: 'checkmark', pending: undefined, failed: 'alert-circle' } as const;

function SaveIndicator({ status }: { status: SaveStatus }) {
  const { t } = useTranslation();
  if (status === 'untouched') return null;
  const icon = SAVE_ICONS[status];
  const color = status === 'failed' ? 'error' : 'textSecondary';
  return (
    <HStack gap={spacing.xs}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {t(`wizard.saveStatus.${status}`)}
      </Text>
    </HStack>
  );
}

export function WizardHeader({ step, incompleteSteps, saveStatus, onClose }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const title = t('wizard.stepOf', { step, stepCount: STEP_NAMES.length });
  const incompleteNames = incompleteSteps.map((number) => t(`wizard.steps.${getStepName(number)}`));

  function getSegmentColor(segmentStep: number) {
    if (incompleteSteps.includes(segmentStep)) return colors.warning;
    return segmentStep <= step ? colors.text : colors.surfaceRaised;
  }

  return (
    <>
      <ScreenHeader
        leading="close"
        onLeadingPress={onClose}
        title={title}
        trailing={<SaveIndicator status={saveStatus} />}
      />
      <VStack gap={spacing.xs} style={styles.progress}>
        <HStack
          gap={6}
          role="progressbar"
          aria-label={title}
          aria-valuemin={1}
          aria-valuemax={STEP_NAMES.length}
          aria-valuenow={step}
        >
          {STEP_NAMES.map((name, index) => (
            <View
              key={name}
              style={[styles.segment, { backgroundColor: getSegmentColor(index + 1) }]}
            />
          ))}
        </HStack>
        {incompleteNames.length > 0 && step < STEP_NAMES.length && (
          <Text variant="caption" color="warning" maxFontSizeMultiplier={maxFontScale.title}>
            {t('wizard.incomplete', { names: incompleteNames.join(', ') })}
          </Text>
        )}
      </VStack>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.margin, paddingVertical: spacing.xs },
  segment: { flex: 1, height: 5, borderRadius: radius.pill },
});
