import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calls } from '@/contract';
import { LIMITS } from '@/contract/limits';
import { CLOSURE_KINDS } from '@/domain/calendar';
import { lengthInDays, type Period } from '@/domain/dates';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { ChoiceChips } from '@/frontend/components/common/ChoiceChips';
import { FormChoice } from '@/frontend/components/common/FormChoice';
import { FormField } from '@/frontend/components/common/FormField';
import { Sheet } from '@/frontend/components/common/Sheet';
import { Txt } from '@/frontend/components/common/Txt';
import { useCallForm } from '@/frontend/hooks/useCallForm';
import type { Closable } from '@/frontend/screens/settings/components/Closable';
import type { OwnEntry } from '../daysOff';
import { usePeriodText } from '../hooks/usePeriodText';
import { ChangeEffect } from './ChangeEffect';

interface CloseDaysSheetProps extends Closable {
  period: Period;
  /** Given when editing days that are already closed. */
  entry?: OwnEntry;
  onSaved: () => void;
  onReopen: () => void;
}

const entryFields = calls.closeDays.body.omit({ through: true });

export function CloseDaysSheet({
  period,
  entry,
  onSaved,
  onReopen,
  onClose,
}: CloseDaysSheetProps): ReactElement {
  const { t } = useTranslation();
  const periodText = usePeriodText();
  const likelyKind: OwnEntry['kind'] = lengthInDays(period) > 7 ? 'vacation' : 'closure';
  const save = useCallForm('closeDays', {
    schema: entryFields,
    defaults: { kind: entry?.kind ?? likelyKind, label: entry?.label ?? '' },
    toInput: (fields) => ({
      params: { date: period.from },
      body: { ...fields, through: period.through },
    }),
    onDone: onSaved,
  });

  return (
    <Sheet
      open
      title={t(entry ? 'calendar.edit' : 'calendar.close')}
      dirty={save.dirty}
      onClose={onClose}
    >
      <Txt size="lead" color="brand">
        {periodText(period)}
      </Txt>
      <FormChoice
        as={ChoiceChips}
        control={save.control}
        name="kind"
        label={t('calendar.kind')}
        options={CLOSURE_KINDS.map((value) => ({ value, label: t(`common.closed.${value}`) }))}
      />
      <FormField
        control={save.control}
        name="label"
        label={t('calendar.label')}
        hint={t('calendar.labelHint')}
        placeholder={t(`calendar.example.${save.form.watch('kind')}`)}
        limit={LIMITS.closureLabel}
      />
      <ChangeEffect change="close" period={period}>
        <FailureBanner of={save} />
        <Button label={t('common.save')} busy={save.busy} onPress={save.submit} />
      </ChangeEffect>
      {entry && <Button kind="dangerOutline" label={t('calendar.reopen')} onPress={onReopen} />}
    </Sheet>
  );
}
