import type { Translated } from '../../Translated';
import type { reminders as korean } from '../ko/reminders';

export const reminders: Translated<typeof korean> = {};
