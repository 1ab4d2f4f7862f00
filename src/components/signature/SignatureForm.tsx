import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useServices } from '@/contexts/services';
import { toDocumentText } from '@/domain/draft/stored-text';
import { isSignature, toSignaturePath, type Stroke } from '@/domain/signature/strokes';
import { createSearchMatcher, toSearchText } from '@/domain/text';
import type { Signature } from '@/domain/types';
import { maxFontScale, sizes, spacing } from '@/theme';
import { Button, IconButton } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { HStack, VStack } from '../Stack';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { Touchable } from '../Touchable';
import { PrivacySummary } from './PrivacyNotice';
import { SignatureCanvas } from './SignatureCanvas';
import type { StrokeHandlers } from './use-stroke-responder';

export type SignatureFormProps = {
  role: Signature['role'];
  expectedSignerName?: string;
  /** The signature being redone. Its name and reason are prefilled. */
  previousSignature?: Signature;
  signerNameSuggestions?: readonly string[];
  /** What is being signed, in one line. */
  summary: string;
  /** The caller then unmounts the pad, or passes the next signer's role. */
  onAccept(signature: Signature): void;
  onClose(): void;
};

type Props = SignatureFormProps & {
  strokes: Stroke[];
  onChangeStrokes: StrokeHandlers['onChange'];
  onShowNotice(): void;
};

const MAX_SUGGESTION_COUNT = 3;

export function SignatureForm({
  role,
  expectedSignerName = '',
  previousSignature,
  signerNameSuggestions = [],
  summary,
  strokes,
  onChangeStrokes,
  onAccept,
  onClose,
  onShowNotice,
}: Props) {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const [typedName, setTypedName] = useState(previousSignature?.signerName ?? expectedSignerName);
  const [typedReason, setTypedReason] = useState(previousSignature?.onBehalfOfReason);
  const [showsSuggestions, setShowsSuggestions] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);

  const isOnBehalf = typedReason !== undefined;
  const signerName = toDocumentText(typedName);
  const onBehalfOfReason = toDocumentText(typedReason ?? '');
  const errors = {
    name: signerName ? undefined : t('signature.nameRequired'),
    reason: isOnBehalf && !onBehalfOfReason ? t('signature.onBehalf.reasonRequired') : undefined,
    strokes: isSignature(strokes) ? undefined : t('signature.signatureRequired'),
  };
  const visibleErrors = showsErrors ? errors : undefined;

  const matchesName = createSearchMatcher(typedName === expectedSignerName ? '' : typedName);
  const suggestedNames = signerNameSuggestions
    .filter((name) => name !== signerName && matchesName(toSearchText(name)))
    .slice(0, MAX_SUGGESTION_COUNT);

  function endNameEditing() {
    setShowsSuggestions(false);
    Keyboard.dismiss();
  }

  function acceptSignature() {
    if (Object.values(errors).some(Boolean)) {
      haptics.playFeedback('error');
      setShowsErrors(true);
      setShowsSuggestions(!signerName);
      return;
    }
    haptics.playFeedback('success');
    onAccept({
      role,
      signerName,
      svgPath: toSignaturePath(strokes),
      signedAt: clock.getNow().toISOString(),
      ...(onBehalfOfReason && { onBehalfOfReason }),
    });
  }

  const fieldProps = {
    returnKeyType: 'done',
    maxLength: 200,
    // Android otherwise covers a landscape screen with its own editor.
    disableFullscreenUI: true,
    style: styles.field,
  } as const;

  return (
    <VStack gap={10} style={styles.page}>
      <HStack wraps gap={10}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <View style={styles.titles}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.2} numberOfLines={2}>
            {t(`signature.titles.${role}`)}
          </Text>
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.2} numberOfLines={2}>
            {summary}
          </Text>
        </View>
        <Card style={styles.fieldCard}>
          <TextField
            {...fieldProps}
            label={t('signature.signerName')}
            placeholder={t('signature.signerNamePlaceholder')}
            value={typedName}
            error={visibleErrors?.name}
            autoCapitalize="words"
            selectTextOnFocus
            onChangeText={setTypedName}
            onFocus={() => setShowsSuggestions(true)}
          />
        </Card>
        {isOnBehalf && (
          <Card style={styles.fieldCard}>
            <TextField
              {...fieldProps}
              label={t('signature.onBehalf.reason')}
              placeholder={t('signature.onBehalf.placeholder')}
              value={typedReason}
              error={visibleErrors?.reason}
              onChangeText={setTypedReason}
            />
          </Card>
        )}
      </HStack>
      <View style={styles.fill}>
        <SignatureCanvas
          strokes={strokes}
          error={visibleErrors?.strokes}
          onChange={onChangeStrokes}
          onStrokeStart={endNameEditing}
        />
        {showsSuggestions && !isOnBehalf && (
          <HStack wraps style={styles.suggestions}>
            {suggestedNames.map((name) => (
              <Button
                key={name}
                label={name}
                icon="time-outline"
                variant="secondary"
                isCompact
                onPress={() => {
                  setTypedName(name);
                  endNameEditing();
                }}
              />
            ))}
          </HStack>
        )}
      </View>
      <HStack wraps>
        <PrivacySummary onPress={onShowNotice} />
        {role !== 'driver' && (
          <Touchable
            role="checkbox"
            aria-label={t('signature.onBehalf.toggle')}
            aria-checked={isOnBehalf}
            onPress={() => {
              setTypedReason(isOnBehalf ? undefined : '');
              // Whoever signs for another does so in their own name.
              if (!isOnBehalf && typedName === expectedSignerName) setTypedName('');
            }}
            style={styles.checkbox}
          >
            <Icon name={isOnBehalf ? 'checkbox' : 'square-outline'} />
            <Text variant="labelStrong" maxFontSizeMultiplier={maxFontScale.title}>
              {t('signature.onBehalf.toggle')}
            </Text>
          </Touchable>
        )}
        <Button
          label={t('signature.clear')}
          variant="secondary"
          isCompact
          onPress={() => onChangeStrokes(() => [])}
        />
        <Button
          label={t('signature.accept')}
          isCompact
          onPress={acceptSignature}
          style={styles.accept}
        />
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, paddingHorizontal: spacing.margin, paddingVertical: spacing.md },
  titles: { flex: 4, minWidth: 110 },
  fieldCard: { flex: 3, minWidth: 165 },
  field: { paddingTop: 5, paddingBottom: 3 },
  suggestions: { position: 'absolute', top: spacing.sm, right: spacing.sm, maxWidth: '96%' },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  accept: { minWidth: '21%' },
});
