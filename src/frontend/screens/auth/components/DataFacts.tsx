import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/frontend/components/common/ListRow';

const FACTS = [
  { topic: 'what', icon: ClipboardList },
  { topic: 'why', icon: Target },
  { topic: 'who', icon: Eye },
  { topic: 'until', icon: Clock },
  { topic: 'ads', icon: ShieldCheck },
] as const;

/** What the app collects, in the same words for the guardian and in Settings. */
export function DataFacts(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {FACTS.map(({ topic, icon }) => (
        <ListRow
          key={topic}
          icon={icon}
          title={t(`auth.data.${topic}.title`)}
          detail={t(`auth.data.${topic}.detail`)}
        />
      ))}
    </RowGroup>
  );
}
