export const rankings = {
  levels: '순위 종류',
  level: { class: '반', grade: '학년', school: '학교', national: '전국' },
  among: {
    class: '우리 학교의 반끼리 비교해요.',
    grade: '우리 학교의 학년끼리 비교해요.',
    school: '우리 지역에서 학교급이 같은 학교끼리 비교해요.',
    national: '스쿨체크를 쓰는 모든 학교와 비교해요.',
  },
  own: { class: '우리 반', grade: '우리 학년', school: '우리 학교', national: '우리 학교' },
  formula: '점수 = 참여율 × 평균 점수',
  rank: '{{rank}}위',
  score: '{{score}}점',
  rate: '참여율 {{rate}}',
  average: '평균 {{score}}점',
  reason: {
    tooFewStudents: '학생이 너무 적어서 점수를 가렸어요',
    noData: '이달에는 아직 기록이 없어요',
  },
  empty: '이달에는 순위가 없어요',
  emptyDetail: '학생들이 들어와 체크를 하면 순위가 생겨요.',
} as const;
