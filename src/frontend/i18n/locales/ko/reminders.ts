export const reminders = {
  channel: '체크 알림과 소식',
  title: '오늘의 체크를 해 볼까요?',
  body: '오늘 하루를 돌아보고 포인트를 받아요.',
  new: { notice: '새 공지가 왔어요', praise: '칭찬이 도착했어요' },
  denied: {
    title: '알림이 꺼져 있어요',
    detail:
      '소식은 소식함에서 볼 수 있어요. 오후 4시 알림을 받으려면 휴대폰 설정에서 알림을 켜 주세요.',
    openSettings: '휴대폰 설정 열기',
  },
} as const;
