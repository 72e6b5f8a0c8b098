import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/frontend/components/calls/PagedList';
import { NothingHere } from '@/frontend/components/common/Placeholder';
import { usePagedCall } from '@/frontend/hooks/useCall';
import { useMe } from '@/frontend/hooks/useMe';
import { ScreenFrame } from '@/frontend/navigation/Screen';
import { MessageCard } from './components/MessageCard';
import { useMarkRead } from './hooks/useMarkRead';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const reader = useMe().role === 'student' ? 'student' : 'staff';
  const read = usePagedCall('inbox', { query: {} });
  const newIds = useMarkRead(read.items);
  return (
    <ScreenFrame title={t('navigation.title.Inbox')}>
      <PagedList
        read={read}
        keyOf={({ id }) => id}
        renderItem={(message) => <MessageCard message={message} isNew={newIds.has(message.id)} />}
        empty={
          <NothingHere
            icon={Inbox}
            title={t('messages.inbox.empty')}
            detail={t(`messages.inbox.emptyFor.${reader}`)}
          />
        }
      />
    </ScreenFrame>
  );
}
