import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Txt } from './Txt';

interface ConfirmSheetProps {
  open: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  /** Why the last attempt failed. */
  error?: string;
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  error,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      {!!message && <Txt>{message}</Txt>}
      {children}
      {!!error && <Banner tone="danger" message={error} />}
      <Button
        kind={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
      <Button kind="outline" label={cancelLabel ?? t('common.cancel')} onPress={sheet.onClose} />
    </Sheet>
  );
}
