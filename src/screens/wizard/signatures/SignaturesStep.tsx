import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { SignatureCard } from '@/components/signature/SignatureCard';
import { SignaturePad } from '@/components/signature/SignaturePad';
import { VStack } from '@/components/Stack';
import { toShipmentContent } from '@/domain/draft/content';
import { addSignature, findSignature, SIGNER_ROLES } from '@/domain/draft/signatures';
import { getSignerNames } from '@/domain/draft/suggestions';
import { STEPS, type SignerRole } from '@/domain/draft/types';
import { getInvalidSteps } from '@/domain/draft/validation';
import { getTotalWeightKg } from '@/domain/lifecycle';
import { formatWeight } from '@/domain/number-format';
import { joinParts } from '@/domain/text';
import type { IssuedShipment, Signature } from '@/domain/types';
import { spacing } from '@/theme';
import type { DraftForm } from '../form/use-draft-form';
import { getStepName } from '../step-names';
import { CorrectionNotice } from './CorrectionNotice';
import { isEditedInSummary, SummaryCard } from './SummaryCard';

type Props = {
  form: DraftForm;
  recentShipments: readonly IssuedShipment[];
  onEditStep(step: number): void;
  /** Whose signature the pad asks for. Without it the pad is closed. */
  signingRole?: SignerRole;
  onChangeSigningRole(role: SignerRole | undefined): void;
};

export function SignaturesStep({
  form,
  recentShipments,
  signingRole,
  onEditStep,
  onChangeSigningRole,
}: Props) {
  const { t } = useTranslation();
  const { draft, context, errors, actions, clearReason } = form;

  const content = toShipmentContent(draft, context);
  const invalidSteps = getInvalidSteps(errors);
  const totalWeightKg = getTotalWeightKg(content.goods);
  const signerNames = {
    sender: getSignerNames(recentShipments, content.sender.name),
    driver: content.drivers.map(({ name }) => name),
  };

  function acceptSignature(signature: Signature) {
    actions.updateDraft((current) => addSignature(current, signature, context));
    // The phone goes back to the driver anyway, so the pad stays open for that signature.
    const isDriverNext = signature.role === 'sender' && !findSignature(draft, 'driver');
    onChangeSigningRole(isDriverNext ? 'driver' : undefined);
  }

  function renderStepProblem(step: number) {
    const problem = Object.entries(errors[step] ?? {}).find(
      ([path]) => !isEditedInSummary(path, draft),
    );
    if (!problem) return null;
    const name = t(`wizard.steps.${getStepName(step)}`);
    return (
      <Banner
        key={step}
        tone="warning"
        title={t('wizard.summary.needsAttention', { step, name })}
        message={t(problem[1])}
        action={{ label: t('wizard.summary.review', { name }), onPress: () => onEditStep(step) }}
      />
    );
  }

  return (
    <VStack gap={spacing.sm}>
      {invalidSteps.map(renderStepProblem)}
      {draft.correctsShipmentId && (
        <CorrectionNotice form={form} correctedId={draft.correctsShipmentId} />
      )}
      {clearReason && (
        <Banner
          tone="warning"
          title={t('wizard.signaturesCleared.title')}
          message={t(`wizard.signaturesCleared.${clearReason}`)}
        />
      )}
      <SummaryCard
        section={form.getSection(STEPS.cargo)}
        content={content}
        onEditStep={onEditStep}
      />
      {SIGNER_ROLES.map((role) => (
        <SignatureCard
          key={role}
          role={role}
          signerName={signerNames[role][0]}
          signature={findSignature(draft, role)}
          isSecondary
          onSign={() => onChangeSigningRole(role)}
        />
      ))}
      {signingRole && (
        <SignaturePad
          role={signingRole}
          expectedSignerName={signerNames[signingRole][0]}
          previousSignature={findSignature(draft, signingRole)}
          signerNameSuggestions={signerNames[signingRole]}
          summary={joinParts([
            content.goods.length === 1
              ? content.goods[0]?.description
              : t('wizard.summary.lineCount', { lineCount: content.goods.length }),
            totalWeightKg > 0 && formatWeight(totalWeightKg, context.language),
            `${content.origin.town} → ${content.destination.town}`,
          ])}
          onAccept={acceptSignature}
          onClose={() => onChangeSigningRole(undefined)}
        />
      )}
    </VStack>
  );
}
