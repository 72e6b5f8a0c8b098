import * as z from 'zod';
import type { CallAnswer, ValidInput } from '@/contract';
import type { RankingEntry, RankingLevel } from '@/contract/calls/figures';
import { monthOf, type IsoMonth } from '@/domain/dates';
import {
  byScore,
  countAbove,
  isWithheld,
  NO_FIGURES,
  type GroupFigures,
} from '@/domain/groupScore';
import { UNSET } from '../db/schema';
import { PAGE_PROBE, pager } from '../paging';
import type { Member } from '../people/members';
import { homeroomOf } from '../people/present';
import type { MemberScope } from '../schools/scope';
import { publicBoard, type Contender } from './board';
import { groupsIn, monthSoFar, wholeSchoolIn, type ClassKey, type Group } from './totals';

const rankingPager = pager('rankings', z.int32().min(0));

interface Board {
  /** Best first. */
  contenders: readonly Contender[];
  ownKey?: string;
}

function shownTo(viewer: Member, group: Group | undefined): GroupFigures & { withheld: boolean } {
  if (!group) return { ...NO_FIGURES, withheld: false };
  const { someMembers, score, participationRate, avgScore } = group;
  const others = someMembers.size - Number(someMembers.has(viewer.id));
  if (viewer.role === 'student' && isWithheld(others)) return { ...NO_FIGURES, withheld: true };
  return { score, participationRate, avgScore, withheld: false };
}

async function withinSchool(
  scope: MemberScope,
  level: 'class' | 'grade',
  month: IsoMonth,
): Promise<Board> {
  const keyOf = ({ grade, classNo }: ClassKey): string =>
    level === 'class' ? `${grade}-${classNo}` : `${grade}`;
  const groups = await groupsIn(scope, monthSoFar(month, scope.today), keyOf);
  const contenders = groups
    .filter(({ classNo }) => level === 'grade' || classNo !== UNSET)
    .sort((a, b) => a.grade - b.grade || a.classNo - b.classNo)
    .map((group) => ({
      key: keyOf(group),
      name: keyOf(group),
      grade: group.grade,
      classNo: level === 'class' ? group.classNo : undefined,
      ...shownTo(scope.member, group),
    }))
    .sort(byScore);
  const ownClass =
    scope.member.seats.findLast(
      ({ from }) => month >= monthOf(scope.today) || monthOf(from) <= month,
    ) ?? homeroomOf(scope.member);
  return { contenders, ownKey: ownClass ? keyOf(ownClass) : undefined };
}

async function amongSchools(
  scope: MemberScope,
  level: RankingLevel,
  month: IsoMonth,
): Promise<Board> {
  const { school } = scope;
  const live = {
    key: school.id,
    name: school.name,
    ...shownTo(scope.member, await wholeSchoolIn(scope, month)),
  };
  const published = await publicBoard(scope.orm, month, level === 'school' ? school : undefined);
  const contenders = published.filter(({ key }) => key !== school.id);
  contenders.splice(countAbove(contenders, live.score), 0, live);
  return { contenders, ownKey: school.id };
}

export async function rankings(
  scope: MemberScope,
  query: ValidInput<'rankings'>['query'],
): Promise<CallAnswer<'rankings'>> {
  const { level, month = monthOf(scope.today) } = query;
  const first = rankingPager.after(query.cursor) ?? 0;
  const { contenders, ownKey } =
    level === 'class' || level === 'grade'
      ? await withinSchool(scope, level, month)
      : await amongSchools(scope, level, month);

  const present = ({ withheld, ...contender }: Contender): RankingEntry => {
    const mine = contender.key === ownKey;
    if (contender.score !== null)
      return { ...contender, mine, rank: countAbove(contenders, contender.score) + 1 };
    return { ...contender, mine, rank: null, reason: withheld ? 'tooFewStudents' : 'noData' };
  };
  const rows = contenders.slice(first, first + PAGE_PROBE);
  const ownEntry = contenders.find(({ key }) => key === ownKey);
  return {
    ...rankingPager.page(rows, (last) => first + rows.indexOf(last) + 1, present),
    month,
    own: ownEntry ? present(ownEntry) : null,
  };
}
