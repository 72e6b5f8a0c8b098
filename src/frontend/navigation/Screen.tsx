import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { HeaderPill } from '@/frontend/components/layout/HeaderPill';
import { ScrollPage, type ScrollPageProps } from '@/frontend/components/layout/ScrollPage';
import { PageFrame, type PageFrameProps } from '@/frontend/components/layout/PageFrame';
import { useMe } from '@/frontend/hooks/useMe';
import { useGo } from './routes';
import { isTab, TAB_ICONS } from './tabIcons';

function BellAndGear(): ReactElement {
  const go = useGo();
  return (
    <HeaderPill
      unread={useMe().unread}
      onInbox={() => go.navigate('Inbox')}
      onSettings={() => go.navigate('Settings')}
    />
  );
}

function useRouteFrame(): Partial<PageFrameProps> {
  const go = useGo();
  const { name } = useRoute();
  if (isTab(name)) return { tabbed: true, icon: TAB_ICONS[name], right: <BellAndGear /> };
  return { onBack: () => go.goBack() };
}

/** A scrolling page wired to its route: a tab gets its icon, the bell and the gear; any other, a way back. */
export function Screen(page: ScrollPageProps): ReactElement {
  return <ScrollPage {...useRouteFrame()} {...page} />;
}

/** As `Screen`, for a body that does its own scrolling, such as a list. */
export function ScreenFrame(frame: PageFrameProps): ReactElement {
  return <PageFrame {...useRouteFrame()} {...frame} />;
}
