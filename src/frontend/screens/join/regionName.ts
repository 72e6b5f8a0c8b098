import { REGIONS } from '@/domain/regions';

/** A stored region in the reader's language. One that is not on the list stays as it is. */
export function regionName(stored: string, language: string): string {
  return (language === 'ko' && REGIONS.find(({ en }) => en === stored)?.ko) || stored;
}
