import Heart from 'lucide-react-native/icons/heart';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message } from '@/contract/calls/messages';
import { IconDisc } from '@/frontend/components/common/IconDisc';
import { Tag } from '@/frontend/components/common/Tag';
import { gap, useLargeText } from '@/frontend/theme';

const LOOKS = {
  notice: { icon: Megaphone, tone: 'brand' },
  praise: { icon: Heart, tone: 'gold' },
} as const;

interface MessageHeadingProps {
  kind: Message['kind'];
  /** The word for an unread message, when it is one. */
  flag: string | false;
  children: ReactNode;
}

export function MessageHeading({ kind, flag, children }: MessageHeadingProps): ReactElement {
  const stacked = useLargeText();
  const tag = flag !== false && <Tag tone="gold" label={flag} />;
  return (
    <View style={styles.heading}>
      <IconDisc {...LOOKS[kind]} />
      <View style={styles.texts}>
        {stacked && tag}
        {children}
      </View>
      {!stacked && tag}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: gap.row },
  texts: { flex: 1, gap: 2 },
});
