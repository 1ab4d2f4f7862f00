import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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

export function WelcomeScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { expiredSession } = useSession();
  const passkeySignIn = usePasskeySignIn();
  const { failure } = passkeySignIn;
  return (
    <Screen>
      <FormScrollView>
        <Text variant="heading" style={styles.brand}>
          Arriero
        </Text>
        <View style={styles.illustration}>
          <DocumentIllustration height={expiredSession || failure ? 160 : 230} />
        </View>
        <VStack gap={spacing.sm}>
          <Text variant="largeTitle">{t('signIn.welcome.title')}</Text>
          <Text color="textSecondary">{t('signIn.welcome.message')}</Text>
        </VStack>
        {expiredSession ? (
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
        ) : (
          <Text variant="labelStrong">
            {t('signIn.welcome.freeOffer', { count: FREE_SHIPMENT_COUNT })}
          </Text>
        )}
        {failure && <Banner tone="error" title={t(`signIn.errors.${failure}`)} />}
        <VStack gap={spacing.sm}>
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
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: spacing.md },
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
