import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '@/contract/calls/messages';
import { Card } from '@/frontend/components/common/Card';
import { Tag } from '@/frontend/components/common/Tag';
import { Txt } from '@/frontend/components/common/Txt';
import { useSchoolTimeZone } from '@/frontend/hooks/useSchoolToday';
import { useFormats } from '@/frontend/i18n/format';
import { MessageHeading } from './MessageHeading';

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
      <MessageHeading kind={kind} flag={isNew && t('messages.inbox.new')}>
        <Txt heading={2} size="strong">
          {title ?? t(`messages.kind.${kind}`)}
        </Txt>
        <Txt size="small" color="inkSoft">
          {sender ?? t('messages.inbox.formerSender')} · {formats.instant(createdAt, timeZone)}
        </Txt>
      </MessageHeading>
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
