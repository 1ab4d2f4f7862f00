import { useTranslation } from 'react-i18next';
import { InvalidRecordError } from '@/api/schemas';
import { Banner } from '@/components/Banner';
import { StorageError } from '@/storage/account-storage';

function getFailureCause(error: unknown) {
  if (error instanceof StorageError) return 'storage';
  if (!(error instanceof InvalidRecordError)) return 'printing';
  return error.code === 'record_invalid' ? 'invalid' : 'tooLarge';
}

export function IssueFailureBanner({ error }: { error: unknown }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="error"
      title={t('wizard.issueFailed.title')}
      message={t(`wizard.issueFailed.${getFailureCause(error)}`)}
    />
  );
}
