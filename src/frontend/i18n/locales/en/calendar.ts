import type { Translated } from '../../Translated';
import type { calendar as korean } from '../ko/calendar';

export const calendar: Translated<typeof korean> = {};
