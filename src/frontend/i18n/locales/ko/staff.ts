export const staff = {
  asks: '{{nickname}}의 교사 가입 신청',
  me: '{{nickname}} (나)',
  homeroom: '{{seat}} 담임',
  requestsDetail:
    '승인하면 모든 학생의 기록을 볼 수 있어요. 아는 선생님인지 이메일로 확인해 주세요.',
  approve: '승인',
  approveWho: '{{nickname}} 승인',
  approved: '{{nickname}}의 가입을 승인했어요',
  decline: '거절',
  declineWho: '{{nickname}} 거절',
  declined: '{{nickname}}의 가입 신청을 거절했어요',
  invite: '다른 선생님은 학교 코드로 가입을 신청할 수 있어요.',
  empty: '아직 교직원이 없어요',
  promote: {
    title: '관리 교사로 정하기',
    question: '{{nickname}}에게 관리 교사를 맡길까요?',
    detail: '규칙, 학교 달력, 교직원을 관리하고 새 학년도를 시작할 수 있게 돼요.',
  },
  demote: {
    title: '교사로 바꾸기',
    question: '{{nickname}}의 역할을 교사로 바꿀까요?',
    detail: '학생은 계속 볼 수 있지만 규칙, 학교 달력, 교직원은 관리할 수 없어요.',
  },
  stepDown: {
    title: '관리 교사 그만두기',
    question: '관리 교사를 그만둘까요?',
    detail: '교사로 남아요. 되돌리려면 다른 관리 교사가 다시 정해 주어야 해요.',
  },
  remove: {
    title: '학교에서 내보내기',
    question: '‘{{nickname}}’ 계정을 학교에서 내보낼까요?',
    detail: '이제 우리 학교의 어떤 기록도 볼 수 없어요. 다시 들어오려면 승인을 받아야 해요.',
  },
} as const;
