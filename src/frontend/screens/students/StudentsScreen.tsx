import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calls } from '@/contract';
import { problemOf } from '@/contract/failures';
import { Checkbox } from '@/frontend/components/common/Checkbox';
import { TextField } from '@/frontend/components/common/TextField';
import { problemText, toFieldError } from '@/frontend/i18n/problems';
import { ScreenFrame } from '@/frontend/navigation/Screen';
import { gap } from '@/frontend/theme';
import { ClassFilter } from './components/ClassFilter';
import { NoStudents } from './components/NoStudents';
import { StudentList } from './components/StudentList';
import { useClassFilter } from './hooks/useClassFilter';
import { useSettledText } from './hooks/useSettledText';

export function StudentsScreen(): ReactElement {
  const { t } = useTranslation();
  const [choice, setChoice] = useClassFilter();
  const [typed, setTyped] = useState('');
  const [uncheckedOnly, setUncheckedOnly] = useState(false);
  const parsed = calls.listStudents.query.shape.search.safeParse(useSettledText(typed));
  const issue = parsed.error?.issues[0];
  const search = parsed.data || undefined;

  return (
    <ScreenFrame title={t('navigation.title.Students')}>
      <StudentList
        query={{ ...choice, search, only: uncheckedOnly ? 'unchecked' : undefined }}
        empty={
          <NoStudents
            searching={!!search}
            uncheckedOnly={uncheckedOnly}
            onWholeSchool={choice.grade ? () => setChoice({}) : undefined}
          />
        }
        header={
          <View>
            <TextField
              label={t('students.search')}
              value={typed}
              onChangeText={setTyped}
              error={issue && problemText(t, toFieldError(problemOf(issue)))}
              inputMode="search"
              autoCapitalize="none"
              autoCorrect={false}
            />
            <View style={styles.filters}>
              <ClassFilter value={choice} onChange={setChoice} />
              <View style={styles.only}>
                <Checkbox
                  label={t('students.uncheckedOnly')}
                  checked={uncheckedOnly}
                  onChange={setUncheckedOnly}
                />
              </View>
            </View>
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gap.md },
  only: { flexGrow: 1, flexBasis: 170 },
});
