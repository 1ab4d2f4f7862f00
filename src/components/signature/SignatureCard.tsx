import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useServices } from '@/contexts/services';
import { useColors } from '@/contexts/settings';
import { SIGNATURE_SIZE } from '@/domain/signature/strokes';
import { formatTime } from '@/domain/time';
import type { Signature } from '@/domain/types';
import { fixedColors, radius, sizes, spacing } from '@/theme';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { HStack, VStack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useHasLargeText } from '../use-large-text';
import { inkProps } from './SignatureCanvas';

type Props = {
  role: Signature['role'];
  /** Who is expected to sign. */
  signerName?: string;
  signature?: Signature;
  /** Without it the card only shows the signature. */
  onSign?(): void;
  /** For a screen whose main button signs too. */
  isSecondary?: boolean;
};

/** The whole card is the button, so that it can be hit with a glove. */
export function SignatureCard({ role, signerName, signature, onSign, isSecondary }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const timeZone = useServices().clock.getTimeZone();
  const hasLargeText = useHasLargeText();
  const name = signature?.signerName ?? signerName;
  const actionColor = isSecondary ? 'text' : 'background';
  const style = [
    styles.card,
    !hasLargeText && styles.row,
    signature
      ? { backgroundColor: colors.surface, borderColor: colors.surface }
      : [styles.unsigned, { borderColor: colors.border }],
  ];

  const content = (
    <>
      <VStack gap={2} style={!hasLargeText && styles.texts}>
        <Text variant="label" color="textSecondary">
          {t(`signature.roles.${role}`)}
        </Text>
        <Text variant={name ? 'bodyStrong' : 'body'} color={name ? 'text' : 'textSecondary'}>
          {name || t('signature.notSigned')}
        </Text>
        {signature?.onBehalfOfReason ? (
          <Text variant="label" color="textSecondary">
            {t('signature.onBehalf.summary', { reason: signature.onBehalfOfReason })}
          </Text>
        ) : null}
        {signature && (
          <HStack style={styles.badge}>
            <Badge
              tone="success"
              icon="checkmark-circle"
              label={t('signature.signedAt', { time: formatTime(signature.signedAt, timeZone) })}
            />
          </HStack>
        )}
      </VStack>
      {signature && (
        <View style={[styles.paper, !hasLargeText && styles.paperBesideText]}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`}
          >
            <Path d={signature.svgPath} strokeWidth={6} {...inkProps} />
          </Svg>
        </View>
      )}
      {!signature && onSign && (
        <HStack
          style={[styles.action, { backgroundColor: isSecondary ? colors.surface : colors.text }]}
        >
          <Icon name="create-outline" size={20} color={actionColor} />
          <Text variant="bodyStrong" color={actionColor}>
            {t('signature.sign')}
          </Text>
        </HStack>
      )}
    </>
  );

  if (!onSign) return <View style={style}>{content}</View>;
  const label = signature
    ? t('signature.signAgain', { title: t(`signature.titles.${role}`), name })
    : t(`signature.signAs.${role}`);
  return (
    <Touchable aria-label={label} onPress={() => onSign()} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 88,
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderWidth: 2,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  unsigned: { borderStyle: 'dashed' },
  texts: { flex: 1 },
  badge: { paddingTop: spacing.xs },
  paper: {
    height: 68,
    padding: spacing.sm,
    borderRadius: radius.inset,
    backgroundColor: fixedColors.paper,
  },
  paperBesideText: { width: '44%' },
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 18,
    borderRadius: radius.pill,
  },
});
