import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CODE_LENGTH, CodeInput } from '@/components/CodeInput';
import { Row } from '@/components/Row';
import { useAccountState } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { useCodeRequest } from '../sign-in/use-sign-in';
import { PendingUploadsBanner } from './PendingUploadsBanner';
import { SettingsPage } from './SettingsPage';

/** The mutation's data is the reason that the code was refused, if it was. */
function useAccountDeletion() {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { deleteAccount } = useSession();
  return useMutation({
    async mutationFn(code: string): Promise<'invalidCode' | 'tooManyAttempts' | undefined> {
      const result = await deleteAccount(code);
      if (result === 'invalidCode' || result === 'tooManyAttempts') return result;
      dialogs.showToast(t(`settings.deleteAccount.${result}`));
    },
  });
}

function Consequences() {
  const { t } = useTranslation();
  const router = useRouter();
  const isPaid = useAccountState((state) => state.plan === 'paid');
  return (
    <>
      {isPaid && (
        <Banner
          tone="warning"
          title={t('settings.deleteAccount.paidPlan')}
          message={t('settings.deleteAccount.paidPlanMessage')}
        />
      )}
      <Card>
        <Row
          icon="trash-outline"
          isStrong
          {...t('settings.deleteAccount.deleted', { returnObjects: true })}
        />
        <Row
          icon="archive-outline"
          isStrong
          {...t('settings.deleteAccount.kept', { returnObjects: true })}
        />
        <Row
          icon="download-outline"
          isStrong
          title={t('settings.deleteAccount.exportFirst')}
          onPress={() => router.push('/account/export?period=all')}
        />
      </Card>
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const email = useAccountState((state) => state.email);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [code, setCode] = useState('');
  const codeRequest = useCodeRequest();
  const deletion = useAccountDeletion();
  const failure = deletion.isError ? 'unreachable' : codeRequest.failure;

  function changeCode(digits: string) {
    if (deletion.isPending) return;
    setCode(digits);
    deletion.reset();
  }

  async function requestCode() {
    changeCode('');
    if (await codeRequest.run(email)) return;
    if (isCodeSent) dialogs.showToast(t('signIn.code.resent'));
    setIsCodeSent(true);
  }

  return (
    <SettingsPage
      title={t('settings.deleteAccount.title')}
      message={
        isCodeSent
          ? t('settings.deleteAccount.codeSent', { email })
          : t('settings.deleteAccount.message')
      }
      footer={
        isCodeSent ? (
          <Button
            variant="destructive"
            label={t('settings.deleteAccount.submit')}
            isDisabled={code.length < CODE_LENGTH}
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate(code)}
          />
        ) : (
          <Button
            variant="destructive"
            label={t('settings.deleteAccount.sendCode')}
            isLoading={codeRequest.isPending}
            onPress={requestCode}
          />
        )
      }
    >
      {failure && <Banner tone="error" title={t(`signIn.errors.${failure}`)} />}
      <PendingUploadsBanner message={t('settings.deleteAccount.pendingMessage')} />
      {isCodeSent ? (
        <>
          <CodeInput
            value={code}
            onChange={changeCode}
            error={deletion.data && t(`signIn.errors.${deletion.data}`)}
          />
          <Button
            variant="secondary"
            label={t('signIn.code.resend')}
            isLoading={codeRequest.isPending}
            onPress={requestCode}
          />
        </>
      ) : (
        <Consequences />
      )}
    </SettingsPage>
  );
}
