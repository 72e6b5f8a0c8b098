import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Read } from '@/frontend/hooks/useCall';
import { useOnline } from '@/frontend/hooks/useOnline';
import { failureText } from '@/frontend/i18n/problems';
import { OfflineBanner } from '../common/Banner';
import { LoadFailed, Loading } from '../common/Placeholder';
import { FailureBanner } from './FailureBanner';

/** In place of an answer that has not come: a spinner, or why it failed. */
export function NotLoaded({ read }: { read: Read<unknown> }): ReactElement {
  const { t } = useTranslation();
  if (!read.failure) return <Loading />;
  return <LoadFailed message={failureText(t, read.failure)} onRetry={read.refresh} />;
}

/** Says so when what is shown is a saved copy that could not be loaded again. */
export function StaleNotice({ read }: { read: Read<unknown> }): ReactElement | null {
  const online = useOnline();
  if (read.data === undefined) return null;
  if (!online) return <OfflineBanner />;
  return <FailureBanner of={{ failure: read.failure, retry: read.refresh }} />;
}

interface LoadedProps<Data> {
  read: Read<Data>;
  children: (data: Data) => ReactNode;
}

/** Draws an answer, or its loading, failed or offline state. */
export function Loaded<Data>({ read, children }: LoadedProps<Data>): ReactElement {
  if (read.data === undefined) return <NotLoaded read={read} />;
  return (
    <>
      <StaleNotice read={read} />
      {children(read.data)}
    </>
  );
}
