export const growth = {
  score: '점수',
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  trend: {
    title: '최근 30일 점수',
    gaps: '체크가 없는 날은 비워 두었어요.',
    empty: '최근 30일 동안 한 체크가 없어요',
    emptyDetail: '체크를 하면 여기에 그래프가 생겨요.',
  },
  radar: '예절 · 책임 · 안전 평균',
  calendar: {
    title: '참여 달력',
    checked: '체크한 날',
    missed: '못 한 날',
    today: '오늘',
    closed: '쉬는 날',
  },
  insights: {
    title: '규칙 돌아보기',
    best: '잘 지키는 규칙',
    attention: '조금 더 노력할 규칙',
    kept: '{{answers}}번 중 {{kept}}번 지켰어요',
    notEnough: '아직 기록이 부족해요',
    notEnoughDetail: '30일 동안 같은 규칙에 {{least}}번 답하면 알려 줄게요.',
  },
  badges: { title: '배지 {{earned}}/{{all}}', earned: '{{date}}에 받음', notYet: '도전 중' },
} as const;
