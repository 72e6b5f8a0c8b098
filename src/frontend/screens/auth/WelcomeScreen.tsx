import Backpack from 'lucide-react-native/icons/backpack';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { chooseLanguage } from '@/frontend/application/language';
import { useSession } from '@/frontend/application/session';
import { Banner } from '@/frontend/components/common/Banner';
import { Button } from '@/frontend/components/common/Button';
import { ValueTag } from '@/frontend/components/common/Tag';
import { EntryPage, FrostedCard } from '@/frontend/components/layout/EntryPage';
import { useGo } from '@/frontend/navigation/routes';
import { gap } from '@/frontend/theme';
import { Emblem } from './components/Emblem';

export function WelcomeScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const go = useGo();
  const { expired } = useSession();
  const other = i18n.language === 'ko' ? 'en' : 'ko';
  const signIn = (): void => go.navigate('Account', { mode: 'signIn' });

  return (
    <EntryPage
      emblem={<Emblem />}
      title={t('common.appName')}
      detail={t('auth.tagline')}
      right={
        <Button
          compact
          kind="quiet"
          icon={Languages}
          label={t(`settings.language.${other}`)}
          onPress={() => chooseLanguage(other)}
        />
      }
    >
      <View style={styles.values}>
        <ValueTag value="M" />
        <ValueTag value="R" />
        <ValueTag value="S" />
      </View>
      {expired && (
        <Banner
          message={t('errors.code.unauthenticated')}
          action={{ label: t('auth.signIn'), onPress: signIn }}
        />
      )}
      <FrostedCard>
        <Button
          icon={Backpack}
          label={t('auth.startAs.student')}
          onPress={() => go.navigate('Account', { role: 'student' })}
        />
        <Button
          kind="outline"
          icon={GraduationCap}
          label={t('auth.startAs.teacher')}
          onPress={() => go.navigate('Account', { role: 'teacher' })}
        />
        <Button kind="quiet" label={t('auth.haveAccount')} onPress={signIn} />
      </FrostedCard>
    </EntryPage>
  );
}

const styles = StyleSheet.create({
  values: {
    flexGrow: 1,
    maxHeight: 200,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    justifyContent: 'center',
    gap: gap.sm,
  },
});
