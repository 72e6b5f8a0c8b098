import { memo, useState, type ReactElement } from 'react';
import type { Role } from '@/domain/school';
import { stageOf, type Stage } from '@/frontend/application/stage';
import { useMe } from '@/frontend/hooks/useMe';
import { CalendarScreen } from '@/frontend/screens/calendar/CalendarScreen';
import { CheckScreen } from '@/frontend/screens/check/CheckScreen';
import { JoinSchoolScreen } from '@/frontend/screens/join/JoinSchoolScreen';
import { PickClassScreen } from '@/frontend/screens/join/PickClassScreen';
import { RegisterSchoolScreen } from '@/frontend/screens/join/RegisterSchoolScreen';
import { WaitingScreen } from '@/frontend/screens/join/WaitingScreen';
import { InboxScreen } from '@/frontend/screens/messages/InboxScreen';
import { NoticeScreen } from '@/frontend/screens/messages/NoticeScreen';
import { PraiseScreen } from '@/frontend/screens/messages/PraiseScreen';
import { PointsScreen } from '@/frontend/screens/points/PointsScreen';
import { RulesScreen } from '@/frontend/screens/rules/RulesScreen';
import { SchoolCodeScreen } from '@/frontend/screens/schoolCode/SchoolCodeScreen';
import { SchoolYearScreen } from '@/frontend/screens/schoolYear/SchoolYearScreen';
import { PrivacyScreen } from '@/frontend/screens/settings/PrivacyScreen';
import { PreferencesScreen } from '@/frontend/screens/settings/PreferencesScreen';
import { StaffScreen } from '@/frontend/screens/staff/StaffScreen';
import { StudentDetailScreen } from '@/frontend/screens/students/StudentDetailScreen';
import { RouteHost, RouteStack } from './RouteHost';
import type { Routes } from './routes';
import { slideIn } from './SlideIn';
import { StaffTabs } from './StaffTabs';
import { StudentTabs } from './StudentTabs';

const FIRST: Record<Stage, keyof Routes> = {
  unjoined: 'JoinSchool',
  pending: 'Waiting',
  classless: 'PickClass',
  student: 'Tabs',
  staff: 'Tabs',
};

const paths = {
  JoinSchool: 'join',
  RegisterSchool: 'register-school',
  Waiting: 'waiting',
  PickClass: 'pick-class',
  Settings: 'settings',
  Privacy: 'settings/privacy',
  Tabs: {
    screens: {
      Home: 'home',
      Growth: 'growth',
      Students: 'students',
      Rankings: 'rankings',
      Store: 'store',
    },
  },
  Inbox: 'inbox',
  Calendar: 'calendar',
  Check: 'check',
  Points: 'points',
  StudentDetail: 'students/:studentId',
  Praise: 'praise',
  Notice: 'notice',
  SchoolCode: 'school-code',
  Staff: 'staff',
  Rules: 'rules',
  SchoolYear: 'school-year',
};

const overlay = { layout: slideIn, options: { animation: 'slide_from_right' } } as const;

interface StageRoutesProps {
  stage: Stage;
  role: Role;
  opening?: (keyof Routes)[];
}

// A route exists only for those who may use it, so losing a role closes its screens.
const StageRoutes = memo(function StageRoutes({
  stage,
  role,
  opening,
}: StageRoutesProps): ReactElement {
  return (
    <RouteHost paths={paths} first={FIRST[stage]} opening={opening}>
      {stage === 'unjoined' && <RouteStack.Screen name="JoinSchool" component={JoinSchoolScreen} />}
      {stage === 'unjoined' && role !== 'student' && (
        <RouteStack.Screen name="RegisterSchool" component={RegisterSchoolScreen} />
      )}
      {stage === 'pending' && <RouteStack.Screen name="Waiting" component={WaitingScreen} />}
      {stage === 'classless' && <RouteStack.Screen name="PickClass" component={PickClassScreen} />}
      {stage === 'student' && (
        <>
          <RouteStack.Screen name="Tabs" component={StudentTabs} />
          <RouteStack.Screen name="Check" component={CheckScreen} />
          <RouteStack.Screen name="Points" component={PointsScreen} />
        </>
      )}
      {stage === 'staff' && (
        <>
          <RouteStack.Screen name="Tabs" component={StaffTabs} />
          <RouteStack.Screen name="StudentDetail" component={StudentDetailScreen} />
          <RouteStack.Screen name="Praise" component={PraiseScreen} />
          <RouteStack.Screen name="Notice" component={NoticeScreen} />
          <RouteStack.Screen name="SchoolCode" component={SchoolCodeScreen} />
          <RouteStack.Screen name="Staff" component={StaffScreen} />
        </>
      )}
      {stage === 'staff' && role === 'admin' && (
        <>
          <RouteStack.Screen name="Rules" component={RulesScreen} />
          <RouteStack.Screen name="SchoolYear" component={SchoolYearScreen} />
        </>
      )}
      {FIRST[stage] === 'Tabs' && (
        <>
          <RouteStack.Screen name="Inbox" component={InboxScreen} {...overlay} />
          <RouteStack.Screen name="Calendar" component={CalendarScreen} />
        </>
      )}
      <RouteStack.Screen name="Settings" component={PreferencesScreen} {...overlay} />
      <RouteStack.Screen name="Privacy" component={PrivacyScreen} />
    </RouteHost>
  );
});

export function SignedInRoutes(): ReactElement {
  const me = useMe();
  const stage = stageOf(me);
  const [seen, setSeen] = useState<Pick<StageRoutesProps, 'stage' | 'opening'>>({ stage });
  // A new stage starts afresh, and whoever has just registered a school is shown its code.
  if (seen.stage !== stage) {
    const founder = seen.stage === 'unjoined' && me.role === 'admin';
    setSeen({ stage, opening: founder ? [FIRST[stage], 'SchoolCode'] : [FIRST[stage]] });
  }
  return <StageRoutes key={stage} stage={stage} role={me.role} opening={seen.opening} />;
}
