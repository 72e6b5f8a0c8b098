import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditablePlace } from '@/contract/calls/rules';
import { ConfirmSheet } from '@/frontend/components/common/ConfirmSheet';
import { ListRow } from '@/frontend/components/common/ListRow';
import { useAction } from '@/frontend/hooks/useAction';
import type { Closable } from '@/frontend/screens/settings/components/Closable';
import type { EditableRule } from '../arrangement';
import { PlaceSheet } from './PlaceSheet';
import { RuleSheet } from './RuleSheet';

export type RulesSheet =
  | { kind: 'place'; place?: EditablePlace }
  | { kind: 'rule'; placeId: string; rule?: EditableRule }
  | { kind: 'deleteRule'; rule: EditableRule };

function DeleteRuleSheet({ rule, onClose }: Closable & { rule: EditableRule }): ReactElement {
  const { t } = useTranslation();
  const remove = useAction('deleteRule', { onDone: onClose });
  return (
    <ConfirmSheet
      open
      danger
      title={t('rules.rule.deleteQuestion')}
      message={t('rules.rule.deleteDetail')}
      confirmLabel={t('common.delete')}
      busy={remove.busy}
      error={remove.error}
      onConfirm={() => remove.run({ params: { id: rule.id } })}
      onClose={onClose}
    >
      <ListRow card title={rule.text} />
    </ConfirmSheet>
  );
}

interface RulesSheetsProps extends Closable {
  sheet: RulesSheet;
  places: EditablePlace[];
}

export function RulesSheets({ sheet, places, onClose }: RulesSheetsProps): ReactElement {
  switch (sheet.kind) {
    case 'place':
      return <PlaceSheet place={sheet.place} onClose={onClose} />;
    case 'rule':
      return <RuleSheet {...sheet} places={places} onClose={onClose} />;
    case 'deleteRule':
      return <DeleteRuleSheet rule={sheet.rule} onClose={onClose} />;
  }
}
