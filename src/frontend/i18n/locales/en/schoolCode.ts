import type { Translated } from '../../Translated';
import type { schoolCode as korean } from '../ko/schoolCode';

export const schoolCode: Translated<typeof korean> = {};
