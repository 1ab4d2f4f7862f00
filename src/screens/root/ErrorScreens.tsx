import { useRouter, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useServices } from '@/contexts/services';
import { AppProviders } from './AppProviders';

/** Replaces the root layout, so it needs providers of its own. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { display } = useServices();
  useEffect(() => display.hideSplashScreen(), [display]);
  return (
    <AppProviders>
      <CrashScreen onRetry={retry} />
    </AppProviders>
  );
}

function CrashScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <EmptyState
        icon="trail-sign-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
