import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { cardSurface } from '@/frontend/components/common/Card';
import { Section } from '@/frontend/components/common/Section';
import { Tap } from '@/frontend/components/common/Tap';
import { Txt } from '@/frontend/components/common/Txt';
import { usePagedCall } from '@/frontend/hooks/useCall';
import { useGo } from '@/frontend/navigation/routes';
import { gap } from '@/frontend/theme';
import { MessageHeading } from '../../messages/components/MessageHeading';

export function LatestMessage(): ReactElement | null {
  const { t } = useTranslation();
  const go = useGo();
  const [message] = usePagedCall('inbox', { query: {} }).items;
  if (!message) return null;
  const { kind, title, body, unread } = message;
  return (
    <Section title={t('home.latest.title')}>
      <Tap onPress={() => go.navigate('Inbox')} style={[cardSurface, styles.card]}>
        <MessageHeading kind={kind} flag={!!unread && t('home.latest.unread')}>
          <Txt size="strong">{title ?? t(`home.latest.${kind}`)}</Txt>
          <Txt color="inkSoft" numberOfLines={2}>
            {body}
          </Txt>
        </MessageHeading>
      </Tap>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: gap.md },
});
