import Heart from 'lucide-react-native/icons/heart';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardSurface } from '@/frontend/components/common/Card';
import { IconDisc } from '@/frontend/components/common/IconDisc';
import { Section } from '@/frontend/components/common/Section';
import { Tag } from '@/frontend/components/common/Tag';
import { Tap } from '@/frontend/components/common/Tap';
import { Txt } from '@/frontend/components/common/Txt';
import { usePagedCall } from '@/frontend/hooks/useCall';
import { useGo } from '@/frontend/navigation/routes';
import { gap } from '@/frontend/theme';

export function LatestMessage(): ReactElement | null {
  const { t } = useTranslation();
  const go = useGo();
  const [message] = usePagedCall('inbox', { query: {} }).items;
  if (!message) return null;
  const { kind, title, body, unread } = message;
  return (
    <Section title={t('home.latest.title')}>
      <Tap onPress={() => go.navigate('Inbox')} style={[cardSurface, styles.card]}>
        <IconDisc
          icon={kind === 'praise' ? Heart : Megaphone}
          tone={kind === 'praise' ? 'gold' : 'brand'}
        />
        <View style={styles.texts}>
          <Txt size="strong">{title ?? t(`home.latest.${kind}`)}</Txt>
          <Txt color="inkSoft" numberOfLines={2}>
            {body}
          </Txt>
        </View>
        {unread && <Tag tone="gold" label={t('home.latest.unread')} />}
      </Tap>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: gap.row, padding: gap.md },
  texts: { flex: 1, gap: 2 },
});
