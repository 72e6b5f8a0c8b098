import { getTableColumns, sql } from 'drizzle-orm';
import type { DateSpan } from '@/domain/dates';
import { members } from '../db/schema';

export interface Seat extends DateSpan {
  grade: number;
  classNo: number;
  number: number;
}

/** A membership with its seats, oldest first. It is an `Attendance` as it stands. */
export type Member = typeof members.$inferSelect & { seats: Seat[] };

export const memberColumns = {
  ...getTableColumns(members),
  seats: sql<Seat[]>`(
    select coalesce(json_agg(json_build_object(
      'from', held.from_date, 'through', held.through_date,
      'grade', held.grade, 'classNo', held.class_no, 'number', held.number
    ) order by held.from_date), '[]')
    from seats held where held.school_id = members.school_id and held.member_id = members.id
  )`,
};
