import type { Backend, TestSchool } from './harness';

/**
 * Seats many students at once, 50 to a class from 1-1 on, as if they had joined on `since`.
 * They cannot sign in. `marks` has a "1" for each day with a check.
 */
export function seatCrowd(
  { query }: Backend,
  school: TestSchool,
  count: number,
  since: string,
  marks = '',
) {
  return query<{ id: string }>(
    `with crowd as materialized (
       select gen_random_uuid() as id, gen_random_uuid() as member_id, n from generate_series(0, $2::int - 1) n
     ), new_accounts as (
       insert into accounts (id, email, password_hash, nickname, birth_year, kind, created_at)
       select id, id || '@example.com', '', 'crowd' || n, 2016, 'student', $3::date from crowd
     ), new_members as (
       insert into members (school_id, id, account_id, role, status, since, marks)
       select $1, member_id, id, 'student', 'active', $3::date, $4 from crowd
     ), new_seats as (
       insert into seats (school_id, member_id, from_date, grade, class_no, number)
       select $1, member_id, $3::date, 1, 1 + n / 50, 1 + n % 50 from crowd
     )
     select id from crowd order by n`,
    [school.id, count, since, marks],
  );
}
