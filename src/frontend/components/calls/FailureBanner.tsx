import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText } from '@/frontend/i18n/problems';
import { isTemporary, type CallFailure } from '@/frontend/services/failure';
import { Banner, RetryBanner } from '../common/Banner';

interface FailureBannerProps {
  /** An action or a form. */
  of: { failure: CallFailure | null; retry: () => unknown };
}

/** Says why a save failed, with a retry button when trying again may help. */
export function FailureBanner({ of: { failure, retry } }: FailureBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!failure) return null;
  const message = failureText(t, failure);
  return isTemporary(failure) ? (
    <RetryBanner message={message} onRetry={() => retry()} />
  ) : (
    <Banner tone="danger" message={message} />
  );
}
