import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corner, gap, palette } from '@/frontend/theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { tones, type Tone } from './tones';
import { Txt } from './Txt';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => unknown };
  onDismiss?: () => void;
}

export function Banner({
  title,
  message,
  tone = 'gold',
  icon,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const urgent = tone === 'danger';
  const Icon = icon ?? (urgent ? CircleAlert : Info);
  const { ink, wash } = tones[tone];
  useAnnouncement(urgent ? message : undefined);

  return (
    <View role={urgent ? 'alert' : 'status'} style={[styles.banner, { backgroundColor: wash }]}>
      <View style={styles.line}>
        <Icon aria-hidden size={20} color={palette[ink]} />
        <View style={styles.texts}>
          {!!title && <Txt size="strong">{title}</Txt>}
          <Txt size={title ? 'small' : 'strong'}>{message}</Txt>
        </View>
        {onDismiss && (
          <IconButton
            icon={X}
            label={t('common.close')}
            color={ink}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
      {action && <Button compact kind={urgent ? 'dangerOutline' : 'outline'} {...action} />}
    </View>
  );
}

/** For a timeout or a server fault: the form stays as it is, and one tap sends it again. */
export function RetryBanner({
  message,
  onRetry,
}: {
  message?: string;
  onRetry: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      message={message ?? t('common.unreachable')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function OfflineBanner({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon={WifiOff}
      title={t('common.offline')}
      message={message ?? t('common.offlineDetail')}
    />
  );
}

const styles = StyleSheet.create({
  banner: { gap: gap.sm, padding: gap.row, borderRadius: corner.control },
  line: { flexDirection: 'row', alignItems: 'center', gap: gap.row },
  texts: { flex: 1, gap: 2 },
  dismiss: { margin: -gap.sm },
});
