import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { calls } from '@/contract';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { Hero } from '@/frontend/components/common/Hero';
import { ClassField, GradeField, SeatNumberField } from '@/frontend/components/common/SeatFields';
import { Txt } from '@/frontend/components/common/Txt';
import { EntryPage, FrostedCard } from '@/frontend/components/layout/EntryPage';
import { useCallForm } from '@/frontend/hooks/useCallForm';
import { useMe } from '@/frontend/hooks/useMe';
import { regionName } from '../regionName';
import type { FoundSchool } from './CodeStep';
import { SettingsButton } from './SettingsButton';

interface SchoolStepProps {
  school: FoundSchool;
  onBack: () => void;
}

type Joining = z.input<typeof calls.joinSchool.body>;

/** Shows whose code it was before joining, and takes a student's seat. */
export function SchoolStep({ school, onBack }: SchoolStepProps): ReactElement {
  const { t, i18n } = useTranslation();
  const student = useMe().role === 'student';
  const schema: z.ZodType<Joining, Joining> = student
    ? calls.joinSchool.body.required()
    : calls.joinSchool.body;
  const join = useCallForm('joinSchool', {
    schema,
    defaults: { code: school.code },
    toInput: (body) => ({ body }),
  });
  const { control } = join;

  return (
    <EntryPage title={t('join.confirmTitle')} onBack={onBack} right={<SettingsButton />}>
      <Hero
        overline={`${regionName(school.region, i18n.language)} · ${t(`common.level.${school.level}`)}`}
        title={school.name}
      />
      <FrostedCard>
        {student ? (
          <>
            <GradeField control={control} name="grade" level={school.level} />
            <ClassField control={control} name="classNo" />
            <SeatNumberField control={control} name="number" />
          </>
        ) : (
          <Txt>{t('join.approvalNote')}</Txt>
        )}
        <FailureBanner of={join} />
        <Button
          label={t(student ? 'join.join' : 'join.ask')}
          busy={join.busy}
          onPress={join.submit}
        />
        <Button kind="quiet" label={t('join.otherSchool')} onPress={onBack} />
      </FrostedCard>
    </EntryPage>
  );
}
