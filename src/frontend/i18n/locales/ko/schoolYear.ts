export const schoolYear = {
  headline: '모두 한 학년씩 올라가요',
  intro: '새 학년도 첫 등교일 전에 한 번만 해 주세요.',
  leaving: '졸업하는 {{grade}}학년',
  movingUp: '진급하는 학생',
  effects: '이렇게 바뀌어요',
  effect: {
    leave: {
      title: '{{grade}}학년은 학교를 떠나요',
      detail: '기다리던 보상 신청은 취소하고 포인트를 돌려줘요.',
    },
    pick: {
      title: '나머지 학생은 새 반을 골라요',
      detail: '앱을 열면 반과 번호를 직접 고른 뒤에 체크해요.',
    },
    homeroom: { title: '담임 반은 비워져요', detail: '선생님마다 홈에서 새 담임 반을 정해요.' },
    keep: {
      title: '포인트, 배지, 기록은 그대로예요',
      detail: '규칙, 상점, 학교 달력도 바뀌지 않아요.',
    },
  },
  lastStarted: '이번 학년도는 {{date}}에 시작했어요.',
  blocked: '6개월이 지난 {{date}}부터 다시 시작할 수 있어요.',
  start: '새 학년도 시작',
  question: '새 학년도를 시작할까요?',
  summary:
    '{{leaving}}이 졸업하고 {{movingUp}}이 진급해요. 되돌릴 수 없고, 6개월 동안 다시 할 수 없어요.',
  confirm: '지금 시작하기',
  started: '새 학년도를 시작했어요',
  result: '{{leaving}}이 졸업하고 {{movingUp}}이 진급했어요.',
} as const;
