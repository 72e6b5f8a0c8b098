import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffMember } from '@/contract/calls/people';
import { ConfirmSheet } from '@/frontend/components/common/ConfirmSheet';
import { ListRow, RowGroup } from '@/frontend/components/common/ListRow';
import { Sheet } from '@/frontend/components/common/Sheet';
import { Txt } from '@/frontend/components/common/Txt';
import { useAction } from '@/frontend/hooks/useAction';
import { useMe } from '@/frontend/hooks/useMe';
import type { Closable } from '@/frontend/screens/settings/components/Closable';
import { ResetCodeSheet } from '@/frontend/screens/students/components/ResetCodeSheet';

type Change = 'promote' | 'demote' | 'stepDown' | 'remove';
type Step = Change | 'reset';

interface StaffSheetProps extends Closable {
  person: StaffMember;
}

const ICONS = {
  promote: ShieldCheck,
  demote: ShieldOff,
  stepDown: ShieldOff,
  reset: KeyRound,
  remove: UserMinus,
};

// One's own leaving is in Settings, and an admin's account never opens by another's code.
function stepsFor(person: StaffMember, myId: string): Step[] {
  if (person.id === myId) return ['stepDown'];
  return person.role === 'admin' ? ['demote', 'remove'] : ['promote', 'reset', 'remove'];
}

function ConfirmChange({
  person: { id, nickname },
  change,
  onClose,
}: StaffSheetProps & { change: Change }): ReactElement {
  const { t } = useTranslation();
  const params = { userId: id };
  const role = change === 'promote' ? 'admin' : 'teacher';
  const action = useAction(change === 'remove' ? 'removeStaff' : 'changeStaff', {
    onDone: onClose,
  });
  return (
    <ConfirmSheet
      open
      danger={change !== 'promote'}
      title={t(`staff.${change}.question`, { nickname })}
      message={t(`staff.${change}.detail`)}
      confirmLabel={t(`staff.${change}.title`)}
      busy={action.busy}
      error={action.error}
      onConfirm={() => action.run(change === 'remove' ? { params } : { params, body: { role } })}
      onClose={onClose}
    />
  );
}

/** What an admin can do with one member of staff. */
export function StaffSheet({ person, onClose }: StaffSheetProps): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const [step, setStep] = useState<Step>();
  if (step === 'reset') return <ResetCodeSheet person={person} onClose={onClose} />;
  if (step) return <ConfirmChange person={person} change={step} onClose={onClose} />;

  return (
    <Sheet open title={person.nickname} onClose={onClose}>
      <Txt color="inkSoft">{`${t(`common.role.${person.role}`)} · ${person.email}`}</Txt>
      <RowGroup>
        {stepsFor(person, me.id).map((next) => (
          <ListRow
            key={next}
            icon={ICONS[next]}
            danger={next === 'remove'}
            title={next === 'reset' ? t('students.reset.title') : t(`staff.${next}.title`)}
            onPress={() => setStep(next)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
