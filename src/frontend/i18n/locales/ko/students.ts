export const students = {
  filter: {
    title: '학년과 반',
    wholeSchool: '전교',
    noClasses: '이 학년에는 아직 반을 고른 학생이 없어요.',
  },
  search: '닉네임이나 번호로 찾기',
  uncheckedOnly: '오늘 안 한 학생만',
  noClass: '{{grade}}학년 · 반 미정',
  today: { done: '체크함', open: '아직 안 함', closed: '체크 없음' },
  empty: {
    title: '아직 학생이 없어요',
    detail: '학교 코드를 보여 주면 학생들이 들어올 수 있어요.',
    noMatch: '조건에 맞는 학생이 없어요',
    noMatchDetail: '학년과 반, 검색어를 바꿔 보세요.',
    searchAll: '전교에서 찾기',
    allChecked: '체크하지 않은 학생이 없어요',
  },
  detail: {
    views: '학생 정보 보기',
    overview: '요약',
    growth: '성장',
    points: '포인트',
    balance: '포인트',
    streak: '연속 체크',
    week: '이번 주',
    manage: '관리',
    consent: '보호자 동의',
    consentOn: '{{date}}에 동의했어요',
    noConsent: '동의 기록이 없어요. 만 14세 이상으로 가입했어요.',
    denied: '이 학생은 볼 수 없어요',
    deniedDetail: '우리 학교 학생만 볼 수 있어요. 학교를 떠난 학생일 수도 있어요.',
    toList: '학생 목록 보기',
  },
  seat: {
    title: '학년·반·번호 바꾸기',
    reason: '바꾸는 이유',
    mistake: '잘못 입력했어요',
    mistakeDetail: '지금 자리에서 한 체크도 새 반으로 옮겨요.',
    moved: '반이나 번호가 바뀌었어요',
    movedDetail: '지금까지 한 체크는 예전 반에 남아요.',
  },
  left: {
    title: '전출 처리',
    question: '{{nickname}} 학생을 전출 처리할까요?',
    detail:
      '학생 목록에서 빠지고, 그 번호는 다른 학생이 쓸 수 있어요. 기다리던 교환 신청은 취소하고 포인트를 돌려줘요. 우리 학교에 다시 들어오면 포인트와 기록이 되살아나요.',
    done: '{{nickname}} 학생을 전출 처리했어요',
  },
  reset: {
    title: '비밀번호 재설정 코드',
    issue: '코드 만들기',
    detail:
      '이 코드로 {{nickname}} 님의 비밀번호를 새로 정할 수 있어요. 꼭 본인에게만 알려 주세요. 전에 만든 코드는 더 쓸 수 없어요.',
    code: '재설정 코드 {{digits}}',
    howTo:
      '로그인 화면에서 비밀번호 찾기를 열고 이 이메일과 코드를 넣어요. {{until}}까지 한 번만 쓸 수 있고, 이 창을 닫으면 다시 볼 수 없어요.',
  },
} as const;
