import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormScrollView } from '@/components/FormScrollView';
import { Screen, ScreenFooter, ScreenHeader } from '@/components/Screen';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useSession } from '@/contexts/session';
import { cleanText } from '@/domain/text';
import { spacing } from '@/theme';
import { useCodeRequest } from './use-sign-in';

export function EmailScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const [typedEmail, setTypedEmail] = useState(useSession().expiredSession?.email ?? '');
  const codeRequest = useCodeRequest();
  const { failure } = codeRequest;

  async function requestCode() {
    if (codeRequest.isPending) return;
    const email = cleanText(typedEmail).toLowerCase();
    if (!(await codeRequest.run(email)))
      router.push({ pathname: '/sign-in/code', params: { email } });
  }

  function changeEmail(text: string) {
    setTypedEmail(text);
    if (failure) codeRequest.reset();
  }

  return (
    <Screen>
      <ScreenHeader leading="back" />
      <FormScrollView>
        <VStack gap={spacing.sm}>
          <Text variant="largeTitle">{t('signIn.email.title')}</Text>
          <Text color="textSecondary">{t('signIn.email.message')}</Text>
        </VStack>
        <Card>
          <TextField
            label={t('signIn.email.label')}
            placeholder={t('signIn.email.placeholder')}
            value={typedEmail}
            onChangeText={changeEmail}
            error={failure === 'invalidEmail' ? t('signIn.errors.invalidEmail') : undefined}
            autoFocus
            autoCapitalize="none"
            autoComplete="email"
            keyboardType="email-address"
            returnKeyType="send"
            onSubmitEditing={requestCode}
          />
        </Card>
        {failure && failure !== 'invalidEmail' && (
          <Banner tone="error" title={t(`signIn.errors.${failure}`)} />
        )}
      </FormScrollView>
      <ScreenFooter>
        <Button
          label={t(failure === 'unreachable' ? 'common.retry' : 'signIn.email.submit')}
          isLoading={codeRequest.isPending}
          onPress={requestCode}
          style={{ flex: 1 }}
        />
      </ScreenFooter>
    </Screen>
  );
}
