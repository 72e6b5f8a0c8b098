import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import type { CallInput } from '@/contract';
import { useSnack } from '@/frontend/components/common/Snack';
import { useCallForm, type CallForm } from '@/frontend/hooks/useCallForm';
import { useGo } from '@/frontend/navigation/routes';

type Address = Pick<CallInput<'sendMessage'>['body'], 'kind' | 'audience'>;

/** A form that sends its texts once, says how many students got them, and goes back. */
export function useMessageForm<Texts extends FieldValues & { body: string }>(
  address: Address,
  schema: z.ZodType<Texts, Texts>,
  defaults: DefaultValues<Texts>,
): CallForm<Texts, Texts> {
  const { t } = useTranslation();
  const go = useGo();
  const snack = useSnack();
  return useCallForm('sendMessage', {
    schema,
    defaults,
    toInput: (texts, id) => ({ body: { ...texts, ...address, id } }),
    refreshes: ['inbox', 'listStudents'],
    onDone({ recipients }) {
      snack(t('messages.sent', { count: recipients }));
      go.goBack();
    },
  });
}
