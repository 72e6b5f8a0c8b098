import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { gap, palette } from '@/frontend/theme';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Txt } from './Txt';

interface NothingHereProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  detail?: string;
  action?: { label: string; onPress: () => unknown; busy?: boolean };
}

export function NothingHere({ icon, title, detail, action }: NothingHereProps): ReactElement {
  return (
    <View style={styles.block}>
      <IconDisc icon={icon} size={64} />
      <Txt size="lead" center>
        {title}
      </Txt>
      {!!detail && (
        <Txt color="inkSoft" center>
          {detail}
        </Txt>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.block}>
      <ActivityIndicator size="large" color={palette.brand} aria-label={t('common.fetching')} />
    </View>
  );
}

export function LoadFailed({
  message,
  onRetry,
}: {
  message?: string;
  onRetry: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="alert">
      <NothingHere
        icon={CloudOff}
        title={t('common.loadFailed')}
        detail={message}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', gap: gap.sm, paddingVertical: gap.xl, paddingHorizontal: gap.md },
  action: { marginTop: gap.sm, maxWidth: '100%' },
});
