export const auth = {
  tagline: '하루 1분, O와 X로 나를 돌아보고\n포인트를 모아요',
  startAs: { student: '학생으로 시작하기', teacher: '선생님으로 시작하기' },
  haveAccount: '이미 계정이 있어요',
  signUp: '회원가입',
  signIn: '로그인',
  forms: '회원가입 또는 로그인',
  role: '나는',
  roleName: { student: '학생', teacher: '선생님' },
  email: '이메일',
  password: '비밀번호',
  wrongPassword: '비밀번호가 맞지 않아요.',
  newPassword: '새 비밀번호',
  passwordHint: '{{least}}글자 이상',
  nickname: '별명',
  nicknameHint: {
    student: '선생님이 알아볼 수 있게 써요',
    teacher: '학생들에게 보이는 이름이에요',
  },
  birthYear: '태어난 해',
  birthYearHint: '숫자 4개로 써요. 예: {{example}}',
  createAccount: '가입하기',
  remember: '로그인 상태 유지',
  rememberHint: '여럿이 쓰는 컴퓨터에서는 켜지 마세요',
  forgot: '비밀번호를 잊었어요',
  consent: {
    title: '보호자 동의',
    detail: '만 14세가 안 된 학생은 보호자가 동의해야 해요. 이 화면을 보호자와 함께 봐 주세요.',
    forStudent: '학생이 체크해요',
    student: '보호자와 함께 위 내용을 읽었어요',
    forGuardian: '보호자가 직접 체크해 주세요',
    guardian: '저는 이 학생의 법정대리인이며, 위 개인정보의 수집과 이용에 동의합니다',
    guardianNote:
      '동의한 사실과 시각만 기록하며, 보호자의 정보는 받지 않습니다. 동의하지 않으면 가입할 수 없습니다.',
    finish: '동의하고 가입하기',
  },
  reset: {
    title: '비밀번호 재설정',
    detail: '학생은 선생님께, 선생님은 관리 교사에게 재설정 코드를 받아 주세요.',
    code: '재설정 코드',
    codeHint: '숫자 8개, 24시간 안에 한 번 쓸 수 있어요',
    submit: '비밀번호 바꾸고 로그인',
    operator: '관리 교사이거나 아직 학교에 들어가지 않았다면 서버 운영자에게 코드를 요청해 주세요.',
  },
  data: {
    what: {
      title: '모으는 정보',
      detail: '이메일, 비밀번호, 별명, 태어난 해, 학교와 학년·반·번호',
    },
    why: {
      title: '쓰는 곳',
      detail:
        '로그인, 그리고 날마다 한 체크와 포인트, 보상 신청, 받은 소식을 기록하고 알림을 보내는 데 써요.',
    },
    who: {
      title: '볼 수 있는 사람',
      detail:
        '나와 우리 학교 선생님, 서버 운영자만 볼 수 있어요. 다른 학교에는 학교 전체 점수만 보여요.',
    },
    until: {
      title: '보관하는 기간',
      detail: '계정을 삭제할 때까지예요. 그 뒤에는 체크와 포인트 기록만 이름 없이 남아요.',
    },
    ads: { title: '광고 없음', detail: '광고를 보여 주지 않고, 광고를 위한 추적도 하지 않아요.' },
  },
} as const;
