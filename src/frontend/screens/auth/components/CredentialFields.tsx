import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/contract/limits';
import type { BoundField } from '@/frontend/components/common/FormChoice';
import { FormField } from '@/frontend/components/common/FormField';

interface CredentialProps<Values extends FieldValues, Output> extends BoundField<Values, Output> {
  /** What the keyboard's return key does. */
  onSubmitEditing?: () => void;
  returnKeyType?: 'next' | 'go';
}

export function EmailField<Values extends FieldValues, Output>(
  field: CredentialProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      {...field}
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  field: CredentialProps<Values, Output> & { label: string },
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      {...field}
      password
      autoComplete="current-password"
      refusal={t('auth.wrongPassword')}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  field: CredentialProps<Values, Output> & { label: string },
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      {...field}
      password
      autoComplete="new-password"
      hint={t('auth.passwordHint', { least: LIMITS.passwordLeast })}
    />
  );
}
