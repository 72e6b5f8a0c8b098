import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corner, gap, palette } from '@/frontend/theme';
import { IconButton } from '../common/IconButton';

interface HeaderPillProps {
  unread?: boolean;
  onInbox: () => void;
  onSettings: () => void;
}

export function HeaderPill({ unread, onInbox, onSettings }: HeaderPillProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.pill}>
      <IconButton
        icon={Bell}
        dot={unread}
        label={t(unread ? 'common.inboxUnread' : 'common.inbox')}
        onPress={onInbox}
      />
      <View style={styles.divider} />
      <IconButton icon={Settings} label={t('common.settings')} onPress={onSettings} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: corner.round,
    backgroundColor: palette.card,
  },
  divider: { width: 1, marginVertical: gap.row, backgroundColor: palette.track },
});
