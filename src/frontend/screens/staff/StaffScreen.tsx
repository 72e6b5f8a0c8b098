import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffMember } from '@/contract/calls/people';
import { PagedList } from '@/frontend/components/calls/PagedList';
import { Button } from '@/frontend/components/common/Button';
import { ListRow } from '@/frontend/components/common/ListRow';
import { NothingHere } from '@/frontend/components/common/Placeholder';
import { Tag } from '@/frontend/components/common/Tag';
import { Txt } from '@/frontend/components/common/Txt';
import { usePagedCall } from '@/frontend/hooks/useCall';
import { useMe } from '@/frontend/hooks/useMe';
import { useFormats } from '@/frontend/i18n/format';
import { useGo } from '@/frontend/navigation/routes';
import { ScreenFrame } from '@/frontend/navigation/Screen';
import { JoinRequest } from './components/JoinRequest';
import { StaffSheet } from './components/StaffSheet';

export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const go = useGo();
  const me = useMe();
  const admin = me.role === 'admin';
  const read = usePagedCall('listStaff', { query: {} });
  const [chosen, setChosen] = useState<StaffMember>();

  const renderPerson = (person: StaffMember): ReactElement => {
    if (person.status === 'pending') return <JoinRequest key={person.id} teacher={person} />;
    const homeroom =
      person.homeroom && t('staff.homeroom', { seat: formats.seat(person.homeroom) });
    return (
      <ListRow
        card
        title={person.id === me.id ? t('staff.me', { nickname: person.nickname }) : person.nickname}
        detail={[homeroom, person.email].filter(Boolean).join('\n')}
        trailing={
          <Tag
            tone={person.role === 'admin' ? 'gold' : 'neutral'}
            label={t(`common.role.${person.role}`)}
          />
        }
        onPress={admin ? () => setChosen(person) : undefined}
      />
    );
  };

  return (
    <ScreenFrame title={t('navigation.title.Staff')}>
      <PagedList
        read={read}
        keyOf={({ id }) => id}
        renderItem={renderPerson}
        empty={<NothingHere icon={Users} title={t('staff.empty')} />}
        footer={
          read.data && (
            <>
              <Txt color="inkSoft" center>
                {t('staff.invite')}
              </Txt>
              <Button
                kind="outline"
                icon={QrCode}
                label={t('navigation.title.SchoolCode')}
                onPress={() => go.navigate('SchoolCode')}
              />
            </>
          )
        }
      />
      {admin && chosen && <StaffSheet person={chosen} onClose={() => setChosen(undefined)} />}
    </ScreenFrame>
  );
}
