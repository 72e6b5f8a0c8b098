import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserCog from 'lucide-react-native/icons/user-cog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/frontend/components/common/IconDisc';
import { ListRow, RowGroup } from '@/frontend/components/common/ListRow';
import { Section } from '@/frontend/components/common/Section';
import { useGo } from '@/frontend/navigation/routes';
import type { Dashboard } from '../Dashboard';

const STEPS = [
  { step: 'rules', route: 'Rules', icon: ListChecks },
  { step: 'calendar', route: 'Calendar', icon: CalendarDays },
  { step: 'students', route: 'SchoolCode', icon: QrCode },
  { step: 'secondAdmin', route: 'Staff', icon: UserCog },
] as const;

export function SetupList({
  setup,
}: Pick<NonNullable<Dashboard['admin']>, 'setup'>): ReactElement | null {
  const { t } = useTranslation();
  const go = useGo();
  const done = STEPS.filter(({ step }) => setup[step]).length;
  if (done === STEPS.length) return null;

  return (
    <Section title={t('dashboard.setup.title', { done, total: STEPS.length })}>
      <RowGroup>
        {STEPS.map(({ step, route, icon }) => {
          const title = t(`dashboard.setup.${step}.title`);
          return setup[step] ? (
            <ListRow
              key={step}
              leading={<IconDisc icon={Check} tone="good" />}
              title={title}
              value={t('common.done')}
            />
          ) : (
            <ListRow
              key={step}
              leading={<IconDisc icon={icon} />}
              title={title}
              detail={t(`dashboard.setup.${step}.detail`)}
              onPress={() => go.navigate(route)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
