import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/frontend/components/common/IconDisc';
import { ListRow, RowGroup } from '@/frontend/components/common/ListRow';
import { Section } from '@/frontend/components/common/Section';
import { useClosingName } from '@/frontend/hooks/useClosingName';
import type { DaysOff } from '../daysOff';
import { usePeriodText } from '../hooks/usePeriodText';
import { closureLooks } from './closureLooks';

interface DaysOffListProps {
  runs: DaysOff[];
  onEdit?: (run: DaysOff) => void;
}

export function DaysOffList({ runs, onEdit }: DaysOffListProps): ReactElement {
  const { t } = useTranslation();
  const nameOf = useClosingName();
  const periodText = usePeriodText();
  return (
    <Section title={t('calendar.closedDays')}>
      <RowGroup>
        {runs.length === 0 && <ListRow title={t('calendar.noClosedDays')} />}
        {runs.map((run) => (
          <ListRow
            key={`${run.from} ${run.entry?.kind}`}
            leading={<IconDisc {...closureLooks[run.reason]} />}
            title={nameOf(run) ?? ''}
            detail={`${periodText(run)} · ${t(`common.closed.${run.reason}`)}`}
            onPress={onEdit && run.entry && (() => onEdit(run))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
