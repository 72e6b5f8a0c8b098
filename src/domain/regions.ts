/** The English name is what is stored. */
export const REGIONS = [
  { en: 'Seoul', ko: '서울', official: '서울특별시' },
  { en: 'Busan', ko: '부산', official: '부산광역시' },
  { en: 'Daegu', ko: '대구', official: '대구광역시' },
  { en: 'Incheon', ko: '인천', official: '인천광역시' },
  { en: 'Gwangju', ko: '광주', official: '광주광역시' },
  { en: 'Daejeon', ko: '대전', official: '대전광역시' },
  { en: 'Ulsan', ko: '울산', official: '울산광역시' },
  { en: 'Sejong', ko: '세종', official: '세종특별자치시' },
  { en: 'Gyeonggi', ko: '경기', official: '경기도' },
  { en: 'Gangwon', ko: '강원', official: '강원특별자치도' },
  { en: 'Chungbuk', ko: '충북', official: '충청북도' },
  { en: 'Chungnam', ko: '충남', official: '충청남도' },
  { en: 'Jeonbuk', ko: '전북', official: '전북특별자치도' },
  { en: 'Jeonnam', ko: '전남', official: '전라남도' },
  { en: 'Gyeongbuk', ko: '경북', official: '경상북도' },
  { en: 'Gyeongnam', ko: '경남', official: '경상남도' },
  { en: 'Jeju', ko: '제주', official: '제주특별자치도' },
  { en: 'Abroad', ko: '해외', official: '해외' },
] as const;

/** Any spelling of a listed region gives its stored name; other text stays as typed. */
export function canonicalRegion(typed: string): string {
  const wanted = typed.toLowerCase();
  const listed = REGIONS.find(({ en, ko, official }) =>
    [en.toLowerCase(), ko, official, `${ko}시`, `${ko}도`].includes(wanted),
  );
  return listed?.en ?? typed;
}
