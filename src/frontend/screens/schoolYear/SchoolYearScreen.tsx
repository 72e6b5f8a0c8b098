import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CallAnswer } from '@/contract';
import { Loaded } from '@/frontend/components/calls/Loaded';
import { Banner } from '@/frontend/components/common/Banner';
import { Button } from '@/frontend/components/common/Button';
import { ConfirmSheet } from '@/frontend/components/common/ConfirmSheet';
import { NothingHere } from '@/frontend/components/common/Placeholder';
import { useAction } from '@/frontend/hooks/useAction';
import { useCall } from '@/frontend/hooks/useCall';
import { useFormats } from '@/frontend/i18n/format';
import { Screen } from '@/frontend/navigation/Screen';
import { YearPreview } from './components/YearPreview';

type YearChange = CallAnswer<'startSchoolYear'>;

export function SchoolYearScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const read = useCall('previewSchoolYear', {});
  const [asking, setAsking] = useState(false);
  const [started, setStarted] = useState<YearChange>();
  const start = useAction('startSchoolYear', { onDone: setStarted });
  const counts = ({ leaving, movingUp }: YearChange): Record<keyof YearChange, string> => ({
    leaving: t('common.students', { count: leaving }),
    movingUp: t('common.students', { count: movingUp }),
  });
  const title = t('navigation.title.SchoolYear');

  if (started) {
    return (
      <Screen title={title}>
        <View role="alert">
          <NothingHere
            icon={GraduationCap}
            title={t('schoolYear.started')}
            detail={t('schoolYear.result', counts(started))}
          />
        </View>
      </Screen>
    );
  }

  return (
    <Screen title={title} onRefresh={read.refresh}>
      <Loaded read={read}>
        {({ lastStartedOn, blockedUntil, ...change }) => (
          <>
            {lastStartedOn && blockedUntil && (
              <Banner
                title={t('schoolYear.lastStarted', { date: formats.dayWithYear(lastStartedOn) })}
                message={t('schoolYear.blocked', { date: formats.dayWithYear(blockedUntil) })}
              />
            )}
            <YearPreview {...change} />
            <Button
              label={t('schoolYear.start')}
              disabled={!!blockedUntil}
              onPress={() => setAsking(true)}
            />
            <ConfirmSheet
              open={asking}
              danger
              title={t('schoolYear.question')}
              message={t('schoolYear.summary', counts(change))}
              confirmLabel={t('schoolYear.confirm')}
              busy={start.busy}
              error={start.error}
              onConfirm={() => start.run({})}
              onClose={() => setAsking(false)}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
