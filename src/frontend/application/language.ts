import { useStored } from '@/frontend/hooks/useStored';
import { applyLanguage, type LanguageChoice } from '@/frontend/i18n';
import { readStored, writeStored } from '@/frontend/services/deviceStorage';

const KEY = 'language';

export const restoreLanguage = (): void =>
  applyLanguage(readStored<LanguageChoice>(KEY) ?? 'system');

export function chooseLanguage(choice: LanguageChoice): void {
  writeStored(KEY, choice);
  applyLanguage(choice);
}

export const useLanguageChoice = (): LanguageChoice => useStored<LanguageChoice>(KEY) ?? 'system';
