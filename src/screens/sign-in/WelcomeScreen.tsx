import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DocumentIllustration } from '@/components/DocumentIllustration';
import { FormScrollView } from '@/components/FormScrollView';
import { LegalLinks } from '@/components/LegalLinks';
import { Screen } from '@/components/Screen';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSession } from '@/contexts/session';
import { FREE_SHIPMENT_COUNT } from '@/domain/quota';
import { spacing } from '@/theme';
import { usePasskeySignIn } from './use-sign-in';

/** The heights of everything else, at the default text size. The illustration gets the rest. */
const CONTENT_HEIGHTS = { plain: 530, withBanner: 700 };
const MIN_ILLUSTRATION_HEIGHT = 90;
const MAX_ILLUSTRATION_HEIGHT = 220;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { expiredSession } = useSession();
  const passkeySignIn = usePasskeySignIn();
  const { height, fontScale } = useWindowDimensions();
  const { failure } = passkeySignIn;
  const contentHeight = CONTENT_HEIGHTS[expiredSession || failure ? 'withBanner' : 'plain'];
  const illustrationHeight = Math.min(MAX_ILLUSTRATION_HEIGHT, height - contentHeight * fontScale);
  return (
    <Screen>
      <FormScrollView>
        <Text variant="heading" style={styles.brand}>
          Arriero
        </Text>
        {failure && <Banner tone="error" title={t(`signIn.errors.${failure}`)} />}
        {expiredSession && (
          <Banner
            tone="warning"
            title={t('signIn.expired.title')}
            message={
              expiredSession.pendingUploadCount > 0
                ? t('signIn.expired.pending', {
                    count: expiredSession.pendingUploadCount,
                    email: expiredSession.email,
                  })
                : t('signIn.expired.message')
            }
          />
        )}
        <View style={styles.illustration}>
          {illustrationHeight >= MIN_ILLUSTRATION_HEIGHT && (
            <DocumentIllustration height={illustrationHeight} />
          )}
        </View>
        <VStack gap={spacing.sm}>
          <Text variant="largeTitle">{t('signIn.welcome.title')}</Text>
          <Text color="textSecondary">{t('signIn.welcome.message')}</Text>
          {!expiredSession && (
            <Text variant="labelStrong">
              {t('signIn.welcome.freeOffer', { count: FREE_SHIPMENT_COUNT })}
            </Text>
          )}
        </VStack>
      </FormScrollView>
      <VStack gap={spacing.sm} style={styles.actions}>
        <Button
          label={t('signIn.welcome.useEmail')}
          onPress={() => router.push('/sign-in/email')}
        />
        {passkeySignIn.isSupported && (
          <Button
            variant="secondary"
            icon="key-outline"
            label={t('signIn.welcome.usePasskey')}
            isLoading={passkeySignIn.isPending}
            onPress={passkeySignIn.run}
          />
        )}
        <LegalLinks />
      </VStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.margin, paddingTop: spacing.sm },
  brand: { paddingTop: spacing.md },
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
