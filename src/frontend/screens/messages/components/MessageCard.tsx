import Heart from 'lucide-react-native/icons/heart';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Message } from '@/contract/calls/messages';
import { Card } from '@/frontend/components/common/Card';
import { IconDisc } from '@/frontend/components/common/IconDisc';
import { Tag } from '@/frontend/components/common/Tag';
import { Txt } from '@/frontend/components/common/Txt';
import { useSchoolTimeZone } from '@/frontend/hooks/useSchoolToday';
import { useFormats } from '@/frontend/i18n/format';
import { gap } from '@/frontend/theme';

const MESSAGE_LOOKS = {
  notice: { icon: Megaphone, tone: 'brand' },
  praise: { icon: Heart, tone: 'gold' },
} as const;

export function MessageCard({
  message,
  isNew,
}: {
  message: Message;
  isNew: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const timeZone = useSchoolTimeZone();
  const { kind, title, body, sender, createdAt, sentTo } = message;
  const audience = sentTo && [
    formats.seat(sentTo) || (kind === 'notice' && t('students.filter.wholeSchool')),
    t('common.students', { count: sentTo.students }),
  ];
  return (
    <Card role="article">
      <View style={styles.heading}>
        <IconDisc {...MESSAGE_LOOKS[kind]} />
        <View style={styles.texts}>
          <Txt heading={2} size="strong">
            {title ?? t(`messages.kind.${kind}`)}
          </Txt>
          <Txt size="small" color="inkSoft">
            {sender ?? t('messages.inbox.formerSender')} · {formats.instant(createdAt, timeZone)}
          </Txt>
        </View>
        {isNew && <Tag tone="gold" label={t('messages.inbox.new')} />}
      </View>
      <Txt selectable>{body}</Txt>
      {audience && (
        <Tag
          tone="neutral"
          label={t('messages.inbox.sentTo', { audience: audience.filter(Boolean).join(' · ') })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: gap.row },
  texts: { flex: 1, gap: 2 },
});
