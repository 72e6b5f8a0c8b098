import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeepFresh } from '@/frontend/application/KeepFresh';
import { signOut } from '@/frontend/application/signOut';
import { stageOf } from '@/frontend/application/stage';
import { stayCurrent } from '@/frontend/application/stayCurrent';
import { NotLoaded } from '@/frontend/components/calls/Loaded';
import { Button } from '@/frontend/components/common/Button';
import { EntryPage } from '@/frontend/components/layout/EntryPage';
import { useCall, type Read } from '@/frontend/hooks/useCall';
import { MeContext } from '@/frontend/hooks/useMe';
import { canNotify } from '@/frontend/notifications/deviceNotifications';
import { StudentNotifications } from '@/frontend/notifications/StudentNotifications';
import { SignedInRoutes } from './SignedInRoutes';

const POLL_MS = 15_000;

// A session can outlive its cache, as when the saved copy is damaged.
function AwaitingMe({ read }: { read: Read<unknown> }): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryPage title={t('common.appName')}>
      <NotLoaded read={read} />
      {read.failure && <Button kind="quiet" label={t('navigation.signOut')} onPress={signOut} />}
    </EntryPage>
  );
}

export function SignedIn(): ReactElement {
  useEffect(() => stayCurrent(), []);
  const me = useCall('me', {}, { everyMs: POLL_MS });
  if (!me.data) return <AwaitingMe read={me} />;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <MeContext value={me.data}>
        <SignedInRoutes />
        <KeepFresh />
        {canNotify && stageOf(me.data) === 'student' && <StudentNotifications />}
      </MeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
