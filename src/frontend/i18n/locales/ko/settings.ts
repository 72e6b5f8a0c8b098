export const settings = {
  profile: '내 정보',
  preferences: '앱 설정',
  account: '계정',
  editNickname: '별명 바꾸기',
  homeroom: {
    title: '담임 반',
    none: '없음',
    detail: '홈과 학생 목록에서 이 반을 먼저 보여 줘요.',
    clear: '담임 반 없음',
  },
  language: { title: '언어', system: '기기 언어', ko: '한국어', en: 'English' },
  notifications: {
    title: '알림',
    student: '오후 4시 체크 알림과 새 소식',
    web: '알림은 휴대폰 앱에서 받을 수 있어요.',
  },
  password: {
    title: '비밀번호 바꾸기',
    current: '지금 비밀번호',
    detail: '바꾸면 다른 기기에서는 로그아웃돼요.',
    changed: '비밀번호를 바꿨어요',
  },
  privacy: '앱이 모으는 정보',
  leave: {
    title: '학교에서 나가기',
    question: '이 학교에서 나갈까요?',
    student:
      '전학 갈 때 눌러요. 기다리던 보상 신청은 취소되고, 새 학교에서는 0포인트로 시작해요. 이 학교에 다시 들어오면 포인트와 기록이 돌아와요.',
    staff:
      '이 학교의 기록을 더는 볼 수 없어요. 다시 들어오려면 관리 교사의 승인이 필요해요. 마지막 구성원이 나가면 학교 코드도 쓸 수 없게 돼요.',
    queued: '아직 보내지 못한 체크가 있어요. 인터넷에 연결해서 보낸 뒤에 나갈 수 있어요.',
  },
  signOut: {
    title: '로그아웃',
    question: '로그아웃할까요?',
    detail: '다시 쓰려면 이메일과 비밀번호가 필요해요.',
    queuedTitle: '아직 보내지 못한 체크가 있어요',
    queued: '{{day}} 밤 11시 59분까지 이 기기에서 다시 로그인해야 포인트를 받을 수 있어요.',
    anyway: '그래도 로그아웃',
  },
  remove: {
    title: '계정 삭제',
    question: '계정을 삭제할까요?',
    student:
      '이메일, 별명, 태어난 해, 번호, 받은 칭찬이 지워지고 포인트도 쓸 수 없게 돼요. 체크 기록은 이름 없이 학교 통계에만 남아요. 되돌릴 수 없어요.',
    staff:
      '이메일, 별명, 태어난 해가 지워져요. 학교의 규칙과 기록은 그대로 남아요. 되돌릴 수 없어요.',
    confirm: '영구 삭제',
    done: '계정을 삭제했어요',
  },
} as const;
