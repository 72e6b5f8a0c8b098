import { useState, type ReactElement } from 'react';
import { CodeStep, type FoundSchool } from './components/CodeStep';
import { SchoolStep } from './components/SchoolStep';

export function JoinSchoolScreen(): ReactElement {
  const [school, setSchool] = useState<FoundSchool>();
  const [lastCode, setLastCode] = useState('');
  if (!school) return <CodeStep lastCode={lastCode} onFound={setSchool} />;
  return (
    <SchoolStep
      school={school}
      onBack={() => {
        setLastCode(school.code);
        setSchool(undefined);
      }}
    />
  );
}
