import Gift from 'lucide-react-native/icons/gift';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reward } from '@/contract/calls/store';
import { MOST_PENDING_REQUESTS, requestRefusal } from '@/domain/store';
import { refreshCalls } from '@/frontend/application/queries';
import { PagedList } from '@/frontend/components/calls/PagedList';
import { Button } from '@/frontend/components/common/Button';
import { Hero } from '@/frontend/components/common/Hero';
import { PillSwitch } from '@/frontend/components/common/PillSwitch';
import { NothingHere } from '@/frontend/components/common/Placeholder';
import { usePagedCall } from '@/frontend/hooks/useCall';
import { useMe } from '@/frontend/hooks/useMe';
import { useRetryIds } from '@/frontend/hooks/useRetryIds';
import { useFormats } from '@/frontend/i18n/format';
import { ScreenFrame } from '@/frontend/navigation/Screen';
import { RequestCard } from './components/RequestCard';
import { RequestSheet } from './components/RequestSheet';
import { RewardCard } from './components/RewardCard';
import { useRequests } from './hooks/useRequests';

const VIEWS = ['rewards', 'mine'] as const;

export function StoreScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { points } = useMe();
  const [view, setView] = useState<(typeof VIEWS)[number]>('rewards');
  const [asking, setAsking] = useState<{ reward: Reward; retryId: string }>();
  const retryIds = useRetryIds();
  const rewards = usePagedCall('listRewards', { query: {} });
  const requests = useRequests();
  const waiting = requests.items.filter(({ status }) => status === 'pending').length;

  // Until the list shows what became of the last attempt, asking again is a retry of it.
  const ask = (reward: Reward): void =>
    setAsking({ reward, retryId: retryIds.idFor([reward.id, requests.items[0]?.id]) });

  const renderReward = (reward: Reward): ReactElement => {
    const refusal = requestRefusal(reward, points, waiting);
    // With none left, saving up would not help, and the card already says so.
    const note =
      refusal && reward.stock !== 0
        ? t(`store.cannot.${refusal === 'not_enough_points' ? 'points' : 'waiting'}`, {
            missing: formats.points(reward.cost - points),
            most: MOST_PENDING_REQUESTS,
          })
        : undefined;
    return (
      <RewardCard reward={reward} note={note}>
        <Button
          compact
          label={t('store.request.action')}
          aria-label={`${t('store.request.action')}: ${reward.name}`}
          disabled={refusal !== null}
          onPress={() => ask(reward)}
        />
      </RewardCard>
    );
  };

  const list = {
    keyOf: ({ id }: { id: string }) => id,
    onRefresh: () => refreshCalls(['me', 'listRewards', 'listExchanges']),
    header: (
      <>
        <Hero
          overline={t('store.balance')}
          title={formats.points(points)}
          detail={waiting > 0 ? t('store.waiting', { count: waiting }) : undefined}
        />
        <PillSwitch
          label={t('store.views')}
          options={VIEWS.map((value) => ({ value, label: t(`store.view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </>
    ),
  };

  return (
    <ScreenFrame title={t('navigation.title.Store')}>
      {view === 'rewards' ? (
        <PagedList
          {...list}
          read={rewards}
          renderItem={renderReward}
          empty={
            <NothingHere
              icon={Gift}
              title={t('store.empty.rewards')}
              detail={t('store.empty.rewardsDetail')}
            />
          }
        />
      ) : (
        <PagedList
          {...list}
          read={requests}
          renderItem={(request) => <RequestCard request={request} />}
          empty={
            <NothingHere
              icon={ReceiptText}
              title={t('store.empty.requests')}
              detail={t('store.empty.mineDetail')}
            />
          }
        />
      )}
      {asking && (
        <RequestSheet
          // The list's copy is the newer one, after a refusal because the cost has changed.
          reward={rewards.items.find(({ id }) => id === asking.reward.id) ?? asking.reward}
          retryId={asking.retryId}
          onRequested={retryIds.renew}
          onClose={() => setAsking(undefined)}
        />
      )}
    </ScreenFrame>
  );
}
