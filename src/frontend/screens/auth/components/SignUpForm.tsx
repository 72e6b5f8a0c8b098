import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calls } from '@/contract';
import { LIMITS } from '@/contract/limits';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { ChoiceChips } from '@/frontend/components/common/ChoiceChips';
import { FormChoice } from '@/frontend/components/common/FormChoice';
import { FormField } from '@/frontend/components/common/FormField';
import { gap } from '@/frontend/theme';
import { thisYear, type SignUp } from '../hooks/useSignUp';
import { EmailField, NewPasswordField } from './CredentialFields';

interface SignUpFormProps {
  signUp: SignUp;
  askRole: boolean;
  /** Shown above the button. */
  children: ReactNode;
}

// Browsers know only the HTML name. Phones accept it too, though React Native's types omit it.
const BIRTH_YEAR = 'bday-year' as 'birthdate-year';
const EXAMPLE_AGE = { student: 10, teacher: 35 };

export function SignUpForm({ signUp, askRole, children }: SignUpFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, form, submit, busy } = signUp;
  const role = useWatch({ control, name: 'role' }) ?? 'student';
  const roles = calls.signUp.body.shape.role.options.map((value) => ({
    value,
    label: t(`auth.roleName.${value}`),
  }));

  return (
    <>
      <View style={styles.fields}>
        {askRole && (
          <FormChoice
            as={ChoiceChips}
            control={control}
            name="role"
            label={t('auth.role')}
            options={roles}
            columns={2}
          />
        )}
        <EmailField
          control={control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('nickname')}
        />
        <FormField
          control={control}
          name="nickname"
          label={t('auth.nickname')}
          hint={t(`auth.nicknameHint.${role}`)}
          limit={LIMITS.nickname}
          autoComplete="nickname"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('birthYear')}
        />
        <FormField
          numeric
          control={control}
          name="birthYear"
          label={t('auth.birthYear')}
          hint={t('auth.birthYearHint', { example: thisYear() - EXAMPLE_AGE[role] })}
          autoComplete={BIRTH_YEAR}
          onSubmitEditing={submit}
        />
      </View>
      {children}
      <FailureBanner of={signUp} />
      <Button label={t('auth.createAccount')} busy={busy} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: gap.sm },
});
