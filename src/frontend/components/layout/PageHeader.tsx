import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { frame, gap, palette } from '@/frontend/theme';
import { IconButton } from '../common/IconButton';
import { Txt } from '../common/Txt';
import { Frost } from './Frost';
import { useSidePadding } from './pageSpace';

export interface PageHeaderProps {
  title: string;
  /** The section's icon, shown when there is no way back. */
  icon?: LucideIcon;
  onBack?: () => void;
  right?: ReactNode;
}

export function PageHeader({ title, icon: Icon, onBack, right }: PageHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const side = useSidePadding();
  return (
    <View style={[styles.header, { paddingTop: insets.top, paddingHorizontal: side }]}>
      <Frost />
      <View style={styles.line}>
        {onBack ? (
          <IconButton filled icon={ArrowLeft} label={t('common.back')} onPress={onBack} />
        ) : (
          Icon && <Icon aria-hidden size={24} strokeWidth={2.25} color={palette.brand} />
        )}
        <Txt heading={1} size="title" style={styles.title}>
          {title}
        </Txt>
        {right}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: palette.frostEdge },
  line: {
    minHeight: frame.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm + 2,
    paddingVertical: gap.sm,
  },
  title: { flex: 1 },
});
