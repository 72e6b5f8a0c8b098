import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillSwitch } from '@/frontend/components/common/PillSwitch';
import { ScreenFrame } from '@/frontend/navigation/Screen';
import { RewardEditor } from './components/RewardEditor';
import { SchoolRequests } from './components/SchoolRequests';

const VIEWS = ['pending', 'rewards', 'history'] as const;

export function StoreAdminScreen(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('pending');
  return (
    <ScreenFrame
      title={t('navigation.title.Store')}
      pinned={
        <PillSwitch
          label={t('store.views')}
          options={VIEWS.map((value) => ({ value, label: t(`store.view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'pending' && <SchoolRequests only="pending" />}
      {view === 'rewards' && <RewardEditor />}
      {view === 'history' && <SchoolRequests />}
    </ScreenFrame>
  );
}
