import type { Translated } from '../../Translated';
import type { messages as korean } from '../ko/messages';

export const messages: Translated<typeof korean> = {};
