import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calls } from '@/contract';
import type { EditablePlace } from '@/contract/calls/rules';
import { LIMITS } from '@/contract/limits';
import { RULE_VALUES } from '@/domain/rules';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { ChoiceChips } from '@/frontend/components/common/ChoiceChips';
import { FormChoice } from '@/frontend/components/common/FormChoice';
import { FormField } from '@/frontend/components/common/FormField';
import { PickerField } from '@/frontend/components/common/PickerField';
import { Sheet } from '@/frontend/components/common/Sheet';
import { useCallForm } from '@/frontend/hooks/useCallForm';
import type { Closable } from '@/frontend/screens/settings/components/Closable';
import type { EditableRule } from '../arrangement';

interface RuleSheetProps extends Closable {
  places: EditablePlace[];
  placeId: string;
  /** Absent for a new rule. */
  rule?: EditableRule;
}

const ruleFields = calls.addRule.body.omit({ id: true });

export function RuleSheet({ places, placeId, rule, onClose }: RuleSheetProps): ReactElement {
  const { t } = useTranslation();
  const save = useCallForm(rule ? 'changeRule' : 'addRule', {
    schema: ruleFields,
    defaults: { placeId, text: rule?.text ?? '', value: rule?.value },
    toInput: (body, id) => (rule ? { params: { id: rule.id }, body } : { body: { ...body, id } }),
    onDone: onClose,
  });

  return (
    <Sheet
      open
      title={t(rule ? 'rules.rule.edit' : 'rules.rule.add')}
      dirty={save.dirty}
      onClose={onClose}
    >
      <FormField
        control={save.control}
        name="text"
        label={t('rules.rule.text')}
        hint={t('rules.rule.hint')}
        placeholder={t('rules.rule.example')}
        limit={LIMITS.ruleText}
        multiline
      />
      <FormChoice
        as={ChoiceChips}
        control={save.control}
        name="value"
        label={t('rules.rule.value')}
        options={RULE_VALUES.map((value) => ({
          value,
          label: `${value} ${t(`common.value.${value}`)}`,
        }))}
      />
      <FormChoice
        as={PickerField}
        control={save.control}
        name="placeId"
        label={t('rules.rule.place')}
        options={places.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FailureBanner of={save} />
      <Button label={t('common.save')} busy={save.busy} onPress={save.submit} />
    </Sheet>
  );
}
