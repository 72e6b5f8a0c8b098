import { expect, test, vi } from 'vitest';
import { backendForFile, join, outcomes, times } from '../support/harness';

// Real hashes would take most of this test's time, and are not what it is about.
vi.mock('@node-rs/argon2', () => ({
  hash: async (password: string) => password,
  verify: async (hash: string, password: string) => hash === password,
}));

const backend = await backendForFile();

test(
  '1,000 students at one address sign up, mistype and join, and none is stopped',
  { timeout: 600_000 },
  async () => {
    const school = await backend.newSchool();
    const { code } = await school.admin.call('replaceSchoolCode');
    for (let classNo = 1; classNo <= 25; classNo += 1) {
      const students = await Promise.all(times(40, () => backend.signUp('student')));
      expect(
        await outcomes(students.map((student) => backend.signIn(student, 'mistyped'))),
      ).toEqual({ wrong_credentials: 40 });
      expect(await outcomes(students.map((student) => join(student, school)))).toEqual({
        school_not_found: 40,
      });
      expect(
        await outcomes(
          students.map((student, index) =>
            join(student, { ...school, code }, [1, classNo, index + 1]),
          ),
        ),
      ).toEqual({ ok: 40 });
    }
    expect((await school.admin.call('dashboard')).school.today.students).toBe(1000);
  },
);
