export const schoolCode = {
  title: '학교 코드',
  digits: '학교 코드 {{digits}}',
  qr: '학교 코드의 QR 코드',
  howTo: '스쿨체크에 가입한 뒤, 이 숫자를 쓰거나 QR 코드를 찍어요.',
  teachers: '이 코드로 들어온 선생님은 관리 교사가 승인해야 기록을 볼 수 있어요.',
  copy: '코드 복사',
  copied: '코드를 복사했어요',
  copyFailed: '복사하지 못했어요. 코드를 직접 적어 주세요.',
  replace: '코드 바꾸기',
  replaceTitle: '학교 코드를 바꿀까요?',
  replaceDetail:
    '지금 코드와 QR 코드는 바로 쓸 수 없게 돼요. 이미 들어온 학생과 선생님은 그대로예요.',
  replaced: '새 코드로 바꿨어요',
} as const;
