import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Heart from 'lucide-react-native/icons/heart';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListRow, RowGroup } from '@/frontend/components/common/ListRow';
import { Tap } from '@/frontend/components/common/Tap';
import { useMe } from '@/frontend/hooks/useMe';
import { corner, depth, frame, gap, palette } from '@/frontend/theme';
import { useGo } from './routes';
import { RouteDock } from './TabHost';

const FOR_TEACHERS = [
  { route: 'Praise', icon: Heart },
  { route: 'Notice', icon: Megaphone },
  { route: 'SchoolCode', icon: QrCode },
] as const;

const FOR_ADMINS = [
  ...FOR_TEACHERS,
  { route: 'Rules', icon: ListChecks },
  { route: 'Calendar', icon: CalendarDays },
] as const;

function StaffMenu({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const insets = useSafeAreaInsets();
  const entries = useMe().role === 'admin' ? FOR_ADMINS : FOR_TEACHERS;
  const clearance = {
    paddingTop: insets.top + gap.md,
    paddingBottom: insets.bottom + (frame.dock - frame.dockButton) / 2,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('navigation.menu')}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <View pointerEvents="box-none" style={[styles.layer, clearance]}>
        <ScrollView style={styles.menu}>
          <RowGroup>
            {entries.map(({ route, icon }) => (
              <ListRow
                key={route}
                icon={icon}
                title={t(`navigation.title.${route}`)}
                onPress={() => {
                  onClose();
                  go.navigate(route);
                }}
              />
            ))}
          </RowGroup>
        </ScrollView>
        <Tap aria-label={t('common.close')} onPress={onClose} style={styles.close}>
          <X aria-hidden size={28} color={palette.cream} />
        </Tap>
      </View>
    </Modal>
  );
}

export function StaffDock({ bar }: { bar: BottomTabBarProps }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const center = {
    icon: Plus,
    label: t('navigation.menu'),
    expanded: open,
    onPress: () => setOpen(true),
  };
  return (
    <>
      <RouteDock bar={bar} center={center} />
      {open && <StaffMenu onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  layer: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: gap.row },
  menu: {
    flexGrow: 0,
    minWidth: 260,
    maxWidth: '90%',
    borderRadius: corner.card,
    ...depth.floating,
  },
  close: {
    width: frame.dockButton,
    height: frame.dockButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: palette.brand,
  },
});
