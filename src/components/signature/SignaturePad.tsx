import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useServices } from '@/contexts/services';
import { toDocumentText } from '@/domain/draft/stored-text';
import { isSignature, toSignaturePath, type Stroke } from '@/domain/signature/strokes';
import { createSearchMatcher, toSearchText } from '@/domain/text';
import type { Signature } from '@/domain/types';
import { maxFontScale, sizes, spacing } from '@/theme';
import { Button, IconButton } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Screen } from '../Screen';
import { HStack, VStack } from '../Stack';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { Touchable } from '../Touchable';
import { PrivacyNotice, PrivacySummary } from './PrivacyNotice';
import { SignatureCanvas } from './SignatureCanvas';

type Props = {
  role: Signature['role'];
  initialSignerName?: string;
  signerNameSuggestions?: readonly string[];
  /** What is being signed, in one line. */
  summary: string;
  /** The caller unmounts the pad. */
  onAccept(signature: Signature): void;
  onClose(): void;
};

const MAX_SUGGESTION_COUNT = 3;

/** A full-screen landscape modal, open while mounted. */
export function SignaturePad({
  role,
  initialSignerName = '',
  signerNameSuggestions = [],
  summary,
  onAccept,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { clock, display, haptics } = useServices();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [typedName, setTypedName] = useState(initialSignerName);
  const [typedReason, setTypedReason] = useState<string>();
  const [showsSuggestions, setShowsSuggestions] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const [showsNotice, setShowsNotice] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    // A tablet in split view refuses the lock, and the pad works in portrait too.
    display.lockOrientation('landscape').catch(() => undefined);
    return () => void display.lockOrientation('portrait').catch(() => undefined);
  }, [display]);

  const isOnBehalf = typedReason !== undefined;
  const signerName = toDocumentText(typedName);
  const onBehalfOfReason = toDocumentText(typedReason ?? '');
  const errors = {
    name: signerName ? undefined : t('signature.nameRequired'),
    reason: isOnBehalf && !onBehalfOfReason ? t('signature.onBehalf.reasonRequired') : undefined,
    strokes: isSignature(strokes) ? undefined : t('signature.signatureRequired'),
  };
  const visibleErrors = showsErrors ? errors : undefined;

  const matchesName = createSearchMatcher(typedName === initialSignerName ? '' : typedName);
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
    <Modal
      animationType="fade"
      presentationStyle="fullScreen"
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={showsNotice ? () => setShowsNotice(false) : onClose}
    >
      {/* A modal is a window of its own, with its own insets. */}
      <SafeAreaProvider>
        <Screen>
          <VStack gap={10} style={styles.page}>
            <HStack wraps gap={10}>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              <View style={styles.titles}>
                <Text
                  role="heading"
                  variant="heading"
                  maxFontSizeMultiplier={1.2}
                  numberOfLines={2}
                >
                  {t(`signature.titles.${role}`)}
                </Text>
                <Text
                  variant="label"
                  color="textSecondary"
                  maxFontSizeMultiplier={1.2}
                  numberOfLines={2}
                >
                  {summary}
                </Text>
              </View>
              <Card style={styles.fieldCard}>
                <TextField
                  {...fieldProps}
                  label={t('signature.signerName')}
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
                onChange={setStrokes}
                onStrokeStart={endNameEditing}
              />
              {showsSuggestions && (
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
              <PrivacySummary onPress={() => setShowsNotice(true)} />
              {role !== 'driver' && (
                <Touchable
                  role="checkbox"
                  aria-checked={isOnBehalf}
                  onPress={() => {
                    setTypedReason(isOnBehalf ? undefined : '');
                    // Whoever signs for another does so in their own name.
                    if (!isOnBehalf && typedName === initialSignerName) setTypedName('');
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
                onPress={() => setStrokes([])}
              />
              <Button
                label={t('signature.accept')}
                isCompact
                onPress={acceptSignature}
                style={styles.accept}
              />
            </HStack>
            {showsNotice && <PrivacyNotice onClose={() => setShowsNotice(false)} />}
          </VStack>
        </Screen>
      </SafeAreaProvider>
    </Modal>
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
