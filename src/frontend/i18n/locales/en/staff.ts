import type { Translated } from '../../Translated';
import type { staff as korean } from '../ko/staff';

export const staff: Translated<typeof korean> = {};
