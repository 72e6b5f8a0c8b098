import type { Translated } from '../../Translated';
import type { navigation as korean } from '../ko/navigation';

export const navigation: Translated<typeof korean> = {};
