import { getCalendars } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calls } from '@/contract';
import { LIMITS } from '@/contract/limits';
import { HOLIDAY_SETS } from '@/domain/holidays';
import { REGIONS } from '@/domain/regions';
import { SCHOOL_LEVELS } from '@/domain/school';
import { DEFAULT_TIME_ZONE } from '@/domain/schoolTime';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { Checkbox } from '@/frontend/components/common/Checkbox';
import { ChoiceChips } from '@/frontend/components/common/ChoiceChips';
import { FormChoice } from '@/frontend/components/common/FormChoice';
import { FormField } from '@/frontend/components/common/FormField';
import { PickerField } from '@/frontend/components/common/PickerField';
import { EntryPage, FrostedCard } from '@/frontend/components/layout/EntryPage';
import { useCallForm } from '@/frontend/hooks/useCallForm';
import { LeaveGuard } from '@/frontend/navigation/LeaveGuard';
import { useGo } from '@/frontend/navigation/routes';
import { regionName } from './regionName';

export function RegisterSchoolScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const go = useGo();
  const [abroad, setAbroad] = useState(false);
  const register = useCallForm('registerSchool', {
    schema: calls.registerSchool.body,
    defaults: { name: '', timeZone: DEFAULT_TIME_ZONE, holidays: 'KR' },
    toInput: (body) => ({ body }),
  });
  const { control, form } = register;

  const changeAbroad = (checked: boolean): void => {
    setAbroad(checked);
    form.setValue('timeZone', (checked && getCalendars()[0].timeZone) || DEFAULT_TIME_ZONE);
    form.setValue('holidays', 'KR');
    form.clearErrors('timeZone');
  };

  return (
    <EntryPage
      title={t('join.register.title')}
      detail={t('join.register.detail')}
      onBack={() => go.goBack()}
    >
      <FrostedCard>
        <FormField
          control={control}
          name="name"
          label={t('join.register.name')}
          limit={LIMITS.schoolName}
          autoComplete="organization"
        />
        <FormChoice
          as={ChoiceChips}
          control={control}
          name="level"
          label={t('join.register.level')}
          options={SCHOOL_LEVELS.map((value) => ({ value, label: t(`common.level.${value}`) }))}
        />
        <FormChoice
          as={PickerField}
          control={control}
          name="region"
          label={t('join.register.region')}
          columns={3}
          options={REGIONS.map(({ en }) => ({ value: en, label: regionName(en, i18n.language) }))}
        />
        <Checkbox label={t('join.register.abroad')} checked={abroad} onChange={changeAbroad} />
        {abroad && (
          <>
            <FormField
              control={control}
              name="timeZone"
              label={t('join.register.timeZone')}
              hint={t('join.register.timeZoneHint')}
              autoCapitalize="none"
              autoCorrect={false}
            />
            <FormChoice
              as={ChoiceChips}
              control={control}
              name="holidays"
              label={t('join.register.holidays')}
              options={HOLIDAY_SETS.map((value) => ({
                value,
                label: t(`join.register.holidaySet.${value}`),
              }))}
            />
          </>
        )}
        <FailureBanner of={register} />
        <Button label={t('join.register.submit')} busy={register.busy} onPress={register.submit} />
      </FrostedCard>
      <LeaveGuard when={register.dirty} />
    </EntryPage>
  );
}
