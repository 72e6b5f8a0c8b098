import type { Translated } from '../../Translated';
import type { students as korean } from '../ko/students';

export const students: Translated<typeof korean> = {};
