import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '@/frontend/components/common/Button';
import { EntryPage } from '@/frontend/components/layout/EntryPage';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryPage title={t('navigation.crash.title')} detail={t('navigation.crash.detail')}>
      <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
    </EntryPage>
  );
}

export function CrashGuard({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
