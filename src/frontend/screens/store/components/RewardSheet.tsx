import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calls } from '@/contract';
import type { Reward } from '@/contract/calls/store';
import { LIMITS } from '@/contract/limits';
import { DAILY_POINTS } from '@/domain/points';
import { REWARD_KINDS } from '@/domain/store';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { ChoiceChips } from '@/frontend/components/common/ChoiceChips';
import { FormChoice } from '@/frontend/components/common/FormChoice';
import { FormField } from '@/frontend/components/common/FormField';
import { Sheet } from '@/frontend/components/common/Sheet';
import { useSnack } from '@/frontend/components/common/Snack';
import { useCallForm } from '@/frontend/hooks/useCallForm';

type Fields = Partial<Omit<Reward, 'id'>>;

/** Only what was edited, since approvals may have lowered the stock while the form was open. */
const changesTo = (reward: Reward, fields: Fields): Fields =>
  Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== reward[name as keyof Fields]),
  );

// An empty number field holds null, and must equal its default for the form to count as untouched.
const BLANK = { name: '', kind: 'snack', cost: null as unknown as number, stock: null } as const;

interface RewardSheetProps {
  /** As it was when the sheet opened. Absent for a new one. */
  reward?: Reward;
  onClose: () => void;
}

export function RewardSheet({ reward, onClose }: RewardSheetProps): ReactElement {
  const { t } = useTranslation();
  const snack = useSnack();
  const form = useCallForm(reward ? 'changeReward' : 'addReward', {
    schema: calls.addReward.body.omit({ id: true }),
    defaults: reward ?? BLANK,
    toInput: (fields, id) =>
      reward
        ? { params: { id: reward.id }, body: changesTo(reward, fields) }
        : { body: { ...fields, id } },
    refreshes: ['listRewards'],
    onDone() {
      snack(t('common.saved'));
      onClose();
    },
  });
  const { control } = form;
  return (
    <Sheet
      open
      title={t(reward ? 'store.edit.change' : 'store.edit.add')}
      dirty={form.dirty}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label={t('store.edit.name')}
        limit={LIMITS.rewardName}
      />
      <FormChoice
        as={ChoiceChips}
        control={control}
        name="kind"
        label={t('store.edit.kind')}
        options={REWARD_KINDS.map((value) => ({ value, label: t(`store.kind.${value}`) }))}
      />
      <FormField
        numeric
        control={control}
        name="cost"
        label={t('store.edit.cost')}
        hint={t('store.edit.costHint', { daily: DAILY_POINTS })}
      />
      <FormField
        numeric
        control={control}
        name="stock"
        label={t('store.edit.stock')}
        hint={t('store.edit.stockHint')}
      />
      <FailureBanner of={form} />
      <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
