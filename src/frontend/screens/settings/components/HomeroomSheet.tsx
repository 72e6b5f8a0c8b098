import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calls } from '@/contract';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { ClassField, GradeField } from '@/frontend/components/common/SeatFields';
import { Sheet } from '@/frontend/components/common/Sheet';
import { Txt } from '@/frontend/components/common/Txt';
import { useAction } from '@/frontend/hooks/useAction';
import { useCallForm } from '@/frontend/hooks/useCallForm';
import { useMe } from '@/frontend/hooks/useMe';
import type { Closable } from './Closable';

export function HomeroomSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const { homeroom, school } = useMe();
  const save = useCallForm('setHomeroom', {
    schema: calls.setHomeroom.body.shape.homeroom.unwrap(),
    defaults: { grade: homeroom?.grade, classNo: homeroom?.classNo },
    toInput: (chosen) => ({ body: { homeroom: chosen } }),
    onDone: onClose,
  });
  const clear = useAction('setHomeroom', { onDone: onClose });

  return (
    <Sheet open title={t('settings.homeroom.title')} onClose={onClose}>
      <Txt color="inkSoft">{t('settings.homeroom.detail')}</Txt>
      {school && <GradeField control={save.control} name="grade" level={school.level} />}
      <ClassField control={save.control} name="classNo" />
      <FailureBanner of={clear.failure ? clear : save} />
      <Button label={t('common.save')} busy={save.busy} onPress={save.submit} />
      {homeroom && (
        <Button
          kind="outline"
          label={t('settings.homeroom.clear')}
          busy={clear.busy}
          onPress={() => clear.run({ body: { homeroom: null } })}
        />
      )}
    </Sheet>
  );
}
