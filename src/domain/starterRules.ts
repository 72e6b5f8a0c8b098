import type { RuleValue } from './rules';
import type { SchoolLevel } from './school';

export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

type Wording = Record<Language, string>;
type StarterRule = { value: RuleValue; young: Wording; older: Wording };

const rule = (
  value: RuleValue,
  ...[youngKo, youngEn, olderKo, olderEn]: [string, string, string, string]
): StarterRule => ({
  value,
  young: { ko: youngKo, en: youngEn },
  older: { ko: olderKo, en: olderEn },
});

const STARTER: { name: Wording; rules: StarterRule[] }[] = [
  {
    name: { ko: '교실', en: 'Classroom' },
    rules: [
      rule(
        'M',
        '친구가 말할 때 잘 들었어요',
        'I listened when a friend was talking',
        '다른 사람의 의견을 끝까지 듣고 존중했어요',
        'I heard others out and respected their views',
      ),
      rule(
        'R',
        '내 자리를 스스로 정리했어요',
        'I tidied my own desk',
        '수업 전에 자리에 앉아 준비를 마쳤어요',
        'I was seated and ready before class began',
      ),
      rule(
        'S',
        '가위와 연필을 조심해서 썼어요',
        'I used scissors and pencils with care',
        '교실 물품과 실습 도구를 안전하게 다뤘어요',
        'I handled classroom equipment safely',
      ),
    ],
  },
  {
    name: { ko: '복도', en: 'Hallway' },
    rules: [
      rule(
        'M',
        '만나는 사람에게 인사했어요',
        'I said hello to people I met',
        '욕설 없이 바른 말을 썼어요',
        'I used respectful language',
      ),
      rule(
        'R',
        '쓰레기는 쓰레기통에 버렸어요',
        'I put my rubbish in the bin',
        '이동 수업에 늦지 않게 움직였어요',
        'I got to each class on time',
      ),
      rule(
        'S',
        '뛰지 않고 오른쪽으로 걸었어요',
        'I walked on the right and did not run',
        '복도와 계단에서 뛰거나 밀지 않았어요',
        'I did not run or push in halls or on stairs',
      ),
    ],
  },
  {
    name: { ko: '급식실', en: 'Cafeteria' },
    rules: [
      rule(
        'M',
        '“잘 먹겠습니다” 하고 인사했어요',
        'I said thank you for my lunch',
        '새치기하지 않고 차례를 지켰어요',
        'I waited my turn in line',
      ),
      rule(
        'R',
        '다 먹고 식판을 정리했어요',
        'I put my tray away after eating',
        '먹은 자리와 잔반을 깨끗이 정리했어요',
        'I cleared my table and leftovers',
      ),
      rule(
        'S',
        '식판을 두 손으로 들었어요',
        'I carried my tray with both hands',
        '식판을 들고 주변을 살피며 걸었어요',
        'I watched my way while carrying my tray',
      ),
    ],
  },
  {
    name: { ko: '화장실', en: 'Restroom' },
    rules: [
      rule(
        'M',
        '똑똑 노크하고 차례를 기다렸어요',
        'I knocked and waited my turn',
        '다른 사람의 사생활을 존중했어요',
        'I respected other people’s privacy',
      ),
      rule(
        'R',
        '쓰고 나서 물을 내렸어요',
        'I flushed when I was done',
        '물과 휴지를 아끼고 깨끗이 썼어요',
        'I left it clean and wasted no water or paper',
      ),
      rule(
        'S',
        '비누로 손을 깨끗이 씻었어요',
        'I washed my hands with soap',
        '장난치지 않고 손을 깨끗이 씻었어요',
        'I washed my hands and did not fool around',
      ),
    ],
  },
];

export function starterRules(
  level: SchoolLevel,
  language: Language,
): { name: string; rules: { value: RuleValue; text: string }[] }[] {
  const age = level === 'elem' ? 'young' : 'older';
  return STARTER.map(({ name, rules }) => ({
    name: name[language],
    rules: rules.map((starter) => ({ value: starter.value, text: starter[age][language] })),
  }));
}
