import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CODE_LENGTH, CodeInput } from '@/components/CodeInput';
import { FormScrollView } from '@/components/FormScrollView';
import { Screen, ScreenHeader } from '@/components/Screen';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/services';
import { spacing } from '@/theme';
import { useCodeRequest, useCodeSignIn, usePasskeySignIn } from './use-sign-in';

export function CodeScreen() {
  const { t } = useTranslation();
  const { dialogs, haptics } = useServices();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [code, setCode] = useState('');
  const codeSignIn = useCodeSignIn(email);
  const codeRequest = useCodeRequest();
  const passkeySignIn = usePasskeySignIn();
  const isUnreachable = codeSignIn.failure === 'unreachable';
  const otherFailure = codeRequest.failure ?? passkeySignIn.failure;

  async function submitCode(digits: string) {
    haptics.playFeedback((await codeSignIn.run(digits)) ? 'error' : 'success');
  }

  function changeCode(digits: string) {
    if (codeSignIn.isPending || digits === code) return;
    setCode(digits);
    codeSignIn.reset();
    if (digits.length === CODE_LENGTH) void submitCode(digits);
  }

  async function resendCode() {
    changeCode('');
    if (!(await codeRequest.run(email))) dialogs.showToast(t('signIn.code.resent'));
  }

  return (
    <Screen>
      <ScreenHeader leading="back" />
      <FormScrollView>
        <VStack gap={spacing.sm}>
          <Text variant="largeTitle">{t('signIn.code.title')}</Text>
          <Text color="textSecondary">
            {t('signIn.code.sentTo')} <Text variant="bodyStrong">{email}</Text>.{' '}
            {t('signIn.code.validity')}
          </Text>
        </VStack>
        <CodeInput
          value={code}
          onChange={changeCode}
          error={
            codeSignIn.failure && !isUnreachable
              ? t(`signIn.errors.${codeSignIn.failure}`)
              : undefined
          }
        />
        {codeSignIn.isPending && (
          <Text role="status" variant="label" color="textSecondary">
            {t('signIn.code.checking')}
          </Text>
        )}
        {isUnreachable && (
          <Banner
            tone="error"
            title={t('signIn.errors.unreachable')}
            action={{ label: t('common.retry'), onPress: () => submitCode(code) }}
          />
        )}
        {otherFailure && <Banner tone="error" title={t(`signIn.errors.${otherFailure}`)} />}
        <VStack gap={spacing.xs}>
          <Button
            variant="secondary"
            label={t('signIn.code.resend')}
            isLoading={codeRequest.isPending}
            onPress={resendCode}
          />
          {passkeySignIn.isSupported && (
            <Button
              variant="plain"
              icon="key-outline"
              label={t('signIn.code.usePasskey')}
              isLoading={passkeySignIn.isPending}
              onPress={passkeySignIn.run}
            />
          )}
        </VStack>
      </FormScrollView>
    </Screen>
  );
}
