import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { brandGradient, corner, depth, frame, gap, palette } from '@/frontend/theme';
import { Tap } from '../common/Tap';
import { Txt } from '../common/Txt';
import { Frost } from './Frost';

interface DockAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

export interface DockTab extends DockAction {
  active: boolean;
}

interface DockProps {
  /** Four tabs: two go on each side of the round button. */
  tabs: readonly DockTab[];
  center: DockAction & { expanded?: boolean };
}

function DockItem({ label, icon: Icon, active, onPress }: DockTab): ReactElement {
  const ink = active ? 'brand' : 'inkSoft';
  return (
    <Tap
      aria-current={active ? 'page' : undefined}
      accessibilityState={{ selected: active }}
      onPress={onPress}
      style={styles.tab}
    >
      <View aria-hidden style={[styles.tabIcon, active && styles.activeIcon]}>
        <Icon size={22} color={active ? palette.cream : palette[ink]} />
      </View>
      {/* Five labels share the width, so they grow less than other text. */}
      <Txt size={active ? 'smallStrong' : 'small'} color={ink} center maxFontSizeMultiplier={1.2}>
        {label}
      </Txt>
    </Tap>
  );
}

/** The frosted tab bar. It floats over the pages marked `tabbed`. */
export function Dock({
  tabs,
  center: { icon: Icon, label, expanded, onPress },
}: DockProps): ReactElement {
  const insets = useSafeAreaInsets();
  const drawn = tabs.map((tab) => <DockItem key={tab.label} {...tab} />);
  return (
    <View role="navigation" style={[styles.dock, styles.corners, { paddingBottom: insets.bottom }]}>
      <Frost style={styles.corners} />
      <View style={styles.line}>
        {drawn.slice(0, 2)}
        <Tap aria-label={label} aria-expanded={expanded} onPress={onPress} style={styles.center}>
          <LinearGradient colors={brandGradient} style={styles.disc}>
            <View aria-hidden style={styles.ring}>
              <Icon size={28} color={palette.cream} />
            </View>
          </LinearGradient>
        </Tap>
        {drawn.slice(2)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, ...depth.floating },
  corners: { borderTopLeftRadius: corner.dock, borderTopRightRadius: corner.dock },
  line: {
    minHeight: frame.dock,
    width: '100%',
    maxWidth: frame.column,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: gap.xs,
  },
  tab: { flex: 1, minHeight: 56, justifyContent: 'center', gap: 2, borderRadius: corner.card },
  tabIcon: {
    width: 48,
    height: 30,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
  activeIcon: { backgroundColor: palette.brand },
  center: { marginHorizontal: 2, borderRadius: corner.round, ...depth.glowing },
  disc: {
    width: frame.dockButton,
    height: frame.dockButton,
    padding: gap.xs,
    borderRadius: corner.round,
  },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.creamVeil,
  },
});
