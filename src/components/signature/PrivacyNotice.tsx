import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useColors } from '@/contexts/settings';
import { fonts, sizes, spacing } from '@/theme';
import { IconButton } from '../Button';
import { HStack, VStack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The first layer of the notice that law 2.8 requires. It opens the whole notice. */
export function PrivacySummary({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.summary}>
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {t('signature.privacy.summary')}{' '}
        <Text variant="label" maxFontSizeMultiplier={1.2} style={styles.link}>
          {t('signature.privacy.link')}
        </Text>
      </Text>
    </Touchable>
  );
}

export function PrivacyNotice({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <VStack aria-modal style={[styles.notice, { backgroundColor: colors.background }]}>
      <HStack gap={spacing.md}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={onClose} />
        <Text role="heading" variant="heading">
          {t('signature.privacy.title')}
        </Text>
      </HStack>
      <ScrollView>
        <Text>{t('signature.privacy.notice')}</Text>
      </ScrollView>
    </VStack>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minWidth: 150, minHeight: sizes.touchTarget, justifyContent: 'center' },
  link: { fontFamily: fonts.semibold, textDecorationLine: 'underline' },
  notice: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.md,
  },
});
