import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/theme';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function LegalLinks() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <HStack wraps gap={0} style={styles.links}>
      {(['terms', 'privacy'] as const).map((page) => (
        <Touchable
          key={page}
          role="link"
          onPress={() => router.push(`/legal/${page}`)}
          style={styles.link}
        >
          <Text variant="label" color="textSecondary">
            {t(`signIn.welcome.${page}`)}
          </Text>
        </Touchable>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
});
