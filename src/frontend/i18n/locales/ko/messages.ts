export const messages = {
  kind: { notice: '공지', praise: '칭찬' },
  sent_other: '학생 {{count}}명에게 보냈어요',
  inbox: {
    new: '새 소식',
    formerSender: '예전 선생님',
    sentTo: '받는 사람: {{audience}}',
    empty: '아직 소식이 없어요',
    emptyFor: {
      student: '선생님이 보낸 공지와 칭찬이 여기에 모여요.',
      staff: '아래 가운데의 메뉴에서 공지나 칭찬을 보내면 여기에 모여요.',
    },
  },
  praise: {
    body: '칭찬하는 말',
    hint: '학생은 누가 함께 받았는지 볼 수 없어요.',
    selectAll: '전체 선택',
    chooseSome: '학생을 1~{{most}}명 골라 주세요',
    chosen_other: '{{count}}명 선택',
    elsewhere: '다른 반 {{hidden}}명 포함',
    tooMany: '한 번에 {{most}}명까지예요. {{over}}명을 빼 주세요.',
    clear: '선택 해제',
    someoneLeft: '고른 학생 중에 학교를 떠난 학생이 있어요. 선택을 해제하고 다시 골라 주세요.',
    empty: '여기에는 학생이 없어요',
    emptyDetail: '다른 학년이나 반을 골라 보세요.',
  },
  notice: {
    audience: '받는 사람',
    audienceHint: '전교, 한 학년, 한 반 중에서 골라요.',
    title: '제목',
    body: '내용',
    final: '보낸 뒤에는 고칠 수 없어요.',
  },
} as const;
