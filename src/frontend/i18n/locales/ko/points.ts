export const points = {
  balance: '내 포인트',
  weekOf: '{{monday}}부터 한 주',
  kind: {
    daily: '오늘의 체크',
    weeklyBonus: '주간 보너스',
    exchangeHold: '보상 신청',
    exchangeRefund: '돌려받은 포인트',
  },
  empty: '아직 포인트가 없어요',
  emptyDetail: '오늘의 체크를 하면 포인트가 쌓여요.',
} as const;
