import Bell from 'lucide-react-native/icons/bell';
import DoorOpen from 'lucide-react-native/icons/door-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useLanguageChoice } from '@/frontend/application/language';
import { stageOf } from '@/frontend/application/stage';
import { Banner } from '@/frontend/components/common/Banner';
import { ListRow, RowGroup } from '@/frontend/components/common/ListRow';
import { Section } from '@/frontend/components/common/Section';
import { ToggleRow } from '@/frontend/components/common/Toggle';
import { useMe } from '@/frontend/hooks/useMe';
import { useFormats } from '@/frontend/i18n/format';
import { useGo } from '@/frontend/navigation/routes';
import { Screen } from '@/frontend/navigation/Screen';
import { useNotificationSetting } from '@/frontend/notifications/useNotificationSetting';
import { DeleteAccountSheet } from './components/DeleteAccountSheet';
import { HomeroomSheet } from './components/HomeroomSheet';
import { LanguageSheet } from './components/LanguageSheet';
import { LeaveSheet } from './components/LeaveSheet';
import { NicknameSheet } from './components/NicknameSheet';
import { PasswordSheet } from './components/PasswordSheet';
import { ProfileCard } from './components/ProfileCard';
import { SignOutSheet } from './components/SignOutSheet';

const SHEETS = {
  nickname: NicknameSheet,
  homeroom: HomeroomSheet,
  language: LanguageSheet,
  password: PasswordSheet,
  signOut: SignOutSheet,
  leave: LeaveSheet,
  remove: DeleteAccountSheet,
};

export function PreferencesScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const go = useGo();
  const me = useMe();
  const language = useLanguageChoice();
  const notifications = useNotificationSetting();
  const [sheet, setSheet] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheet && SHEETS[sheet];
  const stage = stageOf(me);

  return (
    <Screen title={t('common.settings')}>
      <ProfileCard />
      <Section title={t('settings.profile')}>
        <RowGroup>
          <ListRow
            icon={Pencil}
            title={t('settings.editNickname')}
            onPress={() => setSheet('nickname')}
          />
          {stage === 'staff' && (
            <ListRow
              icon={Users}
              title={t('settings.homeroom.title')}
              value={me.homeroom ? formats.seat(me.homeroom) : t('settings.homeroom.none')}
              onPress={() => setSheet('homeroom')}
            />
          )}
          <ListRow
            icon={KeyRound}
            title={t('settings.password.title')}
            onPress={() => setSheet('password')}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.preferences')}>
        <RowGroup>
          <ListRow
            icon={Languages}
            title={t('settings.language.title')}
            value={t(`settings.language.${language}`)}
            onPress={() => setSheet('language')}
          />
          {notifications.available ? (
            <ToggleRow
              icon={Bell}
              label={t('settings.notifications.title')}
              detail={t('settings.notifications.student')}
              on={notifications.on}
              onChange={notifications.setOn}
            />
          ) : (
            stage === 'student' && (
              <ListRow
                icon={Bell}
                title={t('settings.notifications.title')}
                detail={t('settings.notifications.web')}
              />
            )
          )}
          <ListRow
            icon={ShieldCheck}
            title={t('settings.privacy')}
            onPress={() => go.navigate('Privacy')}
          />
        </RowGroup>
        {notifications.refused && (
          <Banner
            title={t('reminders.denied.title')}
            message={t('reminders.denied.detail')}
            action={{
              label: t('reminders.denied.openSettings'),
              onPress: () => Linking.openSettings(),
            }}
          />
        )}
      </Section>
      <Section title={t('settings.account')}>
        <ListRow
          card
          icon={LogOut}
          title={t('settings.signOut.title')}
          onPress={() => setSheet('signOut')}
        />
        <RowGroup>
          {me.status === 'active' && (
            <ListRow
              danger
              icon={DoorOpen}
              title={t('settings.leave.title')}
              onPress={() => setSheet('leave')}
            />
          )}
          <ListRow
            danger
            icon={Trash2}
            title={t('settings.remove.title')}
            onPress={() => setSheet('remove')}
          />
        </RowGroup>
      </Section>
      {OpenSheet && <OpenSheet onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
