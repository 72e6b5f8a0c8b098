import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Student } from '@/contract/calls/people';
import type { ClassChoice } from '@/frontend/screens/students/hooks/useClassFilter';
import { request } from '@/frontend/services/api';
import { answerOf, failureOf, type CallFailure } from '@/frontend/services/failure';

export interface Recipients {
  chosen: ReadonlyMap<string, Student>;
  /** How many of them the filter hides. */
  hidden: number;
  setOne: (student: Student, on: boolean) => void;
  /** Everyone in the filter, on pages that have not been loaded too. */
  setAll: (on: boolean) => void;
  clear: () => void;
  /** The pages for `setAll` are still loading. */
  busy: boolean;
  failure: CallFailure | null;
  retry: () => void;
}

async function everyStudentIn(filter: ClassChoice, cursor?: string): Promise<Student[]> {
  const { items, next } = answerOf(await request('listStudents', { query: { ...filter, cursor } }));
  return next ? [...items, ...(await everyStudentIn(filter, next))] : items;
}

const isIn = ({ grade, classNo }: ClassChoice, student: Student): boolean =>
  (grade === undefined || student.grade === grade) &&
  (classNo === undefined || student.classNo === classNo);

/** The students chosen so far, kept when the filter changes. */
export function useRecipients(filter: ClassChoice): Recipients {
  const [chosen, setChosen] = useState<ReadonlyMap<string, Student>>(new Map());
  const add = (students: Student[]): void =>
    setChosen(
      (before) =>
        new Map([...before, ...students.map((student) => [student.id, student] as const)]),
    );
  const remove = (isRemoved: (student: Student) => boolean): void =>
    setChosen((before) => new Map([...before].filter(([, student]) => !isRemoved(student))));
  const addAll = useMutation({
    mutationFn: () => everyStudentIn(filter),
    onSuccess: add,
    networkMode: 'always',
  });

  return {
    chosen,
    hidden: [...chosen.values()].filter((student) => !isIn(filter, student)).length,
    setOne: (student, on) => (on ? add([student]) : remove(({ id }) => id === student.id)),
    setAll: (on) => (on ? addAll.mutate() : remove((student) => isIn(filter, student))),
    clear: () => setChosen(new Map()),
    busy: addAll.isPending,
    failure: failureOf(addAll.error),
    retry: () => addAll.mutate(),
  };
}
