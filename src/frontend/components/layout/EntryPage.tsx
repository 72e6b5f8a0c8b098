import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useId, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { corner, depth, frame, gap, palette } from '@/frontend/theme';
import { IconButton } from '../common/IconButton';
import { Txt } from '../common/Txt';
import { Frost } from './Frost';
import { useSidePadding } from './pageSpace';

interface EntryPageProps {
  title: string;
  detail?: string;
  /** A picture above the title. */
  emblem?: ReactNode;
  onBack?: () => void;
  right?: ReactNode;
  children: ReactNode;
}

function Glow(): ReactElement {
  // Stacked screens stay in the document, and a hidden one's gradient would not paint.
  const id = `glow${useId().replace(/\W/g, '')}`;
  return (
    <Svg aria-hidden width="100%" height="100%" style={styles.glow}>
      <Defs>
        <RadialGradient id={id} cx="50%" cy="28%" r="95%">
          <Stop offset="0" stopColor={palette.card} />
          <Stop offset="0.55" stopColor={palette.page} />
          <Stop offset="1" stopColor={palette.track} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

/** The frame of the screens before a school is joined: a title over a soft radial glow. */
export function EntryPage({
  title,
  detail,
  emblem,
  onBack,
  right,
  children,
}: EntryPageProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const side = useSidePadding(frame.entryColumn);
  const padding = {
    paddingHorizontal: side,
    paddingTop: insets.top + gap.row,
    paddingBottom: insets.bottom + gap.lg,
  };
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <Glow />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        <View style={styles.controls}>
          <View>
            {onBack && (
              <IconButton filled icon={ArrowLeft} label={t('common.back')} onPress={onBack} />
            )}
          </View>
          {right}
        </View>
        {!!emblem && <View style={styles.emblem}>{emblem}</View>}
        <View style={styles.titles}>
          <Txt heading={1} size="display" center>
            {title}
          </Txt>
          {!!detail && (
            <Txt color="inkSoft" center>
              {detail}
            </Txt>
          )}
        </View>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

export function FrostedCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.card}>
      <Frost style={styles.cardCorners} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  glow: { position: 'absolute' },
  content: { flexGrow: 1, gap: gap.md },
  controls: {
    minHeight: frame.target,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: -gap.row,
  },
  // Sinks a little when there is room to spare.
  emblem: { flexGrow: 1, maxHeight: 176, alignItems: 'center', justifyContent: 'flex-end' },
  titles: { gap: gap.xs },
  card: {
    gap: gap.row,
    padding: gap.md + gap.xs,
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: palette.frostEdge,
    ...depth.floating,
  },
  cardCorners: { borderRadius: corner.sheet - 1 },
});
