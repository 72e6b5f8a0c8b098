import Gift from 'lucide-react-native/icons/gift';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reward } from '@/contract/calls/store';
import { PagedList } from '@/frontend/components/calls/PagedList';
import { Button } from '@/frontend/components/common/Button';
import { IconButton } from '@/frontend/components/common/IconButton';
import { NothingHere } from '@/frontend/components/common/Placeholder';
import { usePagedCall } from '@/frontend/hooks/useCall';
import { DeleteRewardSheet } from './DeleteRewardSheet';
import { RewardCard } from './RewardCard';
import { RewardSheet } from './RewardSheet';

export function RewardEditor(): ReactElement {
  const { t } = useTranslation();
  const rewards = usePagedCall('listRewards', { query: {} });
  const [editing, setEditing] = useState<{ reward?: Reward }>();
  const [deleting, setDeleting] = useState<Reward>();
  return (
    <>
      <PagedList
        read={rewards}
        keyOf={({ id }) => id}
        header={<Button icon={Plus} label={t('store.edit.add')} onPress={() => setEditing({})} />}
        renderItem={(reward) => (
          <RewardCard reward={reward}>
            <IconButton
              icon={Pencil}
              label={`${t('common.edit')}: ${reward.name}`}
              onPress={() => setEditing({ reward })}
            />
            <IconButton
              icon={Trash2}
              color="danger"
              label={`${t('common.delete')}: ${reward.name}`}
              onPress={() => setDeleting(reward)}
            />
          </RewardCard>
        )}
        empty={
          <NothingHere
            icon={Gift}
            title={t('store.empty.rewards')}
            detail={t('store.empty.editorDetail')}
          />
        }
      />
      {editing && <RewardSheet {...editing} onClose={() => setEditing(undefined)} />}
      {deleting && <DeleteRewardSheet reward={deleting} onClose={() => setDeleting(undefined)} />}
    </>
  );
}
