import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calls } from '@/contract';
import { LIMITS } from '@/contract/limits';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { FormField } from '@/frontend/components/common/FormField';
import { Sheet } from '@/frontend/components/common/Sheet';
import { useCallForm } from '@/frontend/hooks/useCallForm';
import { useMe } from '@/frontend/hooks/useMe';
import type { Closable } from './Closable';

export function NicknameSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const { nickname } = useMe();
  const rename = useCallForm('rename', {
    schema: calls.rename.body,
    defaults: { nickname },
    toInput: (body) => ({ body }),
    onDone: onClose,
  });
  return (
    <Sheet open title={t('settings.editNickname')} dirty={rename.dirty} onClose={onClose}>
      <FormField
        control={rename.control}
        name="nickname"
        label={t('auth.nickname')}
        limit={LIMITS.nickname}
        autoComplete="nickname"
        onSubmitEditing={rename.submit}
      />
      <FailureBanner of={rename} />
      <Button label={t('common.save')} busy={rename.busy} onPress={rename.submit} />
    </Sheet>
  );
}
