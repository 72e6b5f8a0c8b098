import { auth } from './auth';
import { calendar } from './calendar';
import { check } from './check';
import { common } from './common';
import { dashboard } from './dashboard';
import { errors } from './errors';
import { growth } from './growth';
import { home } from './home';
import { join } from './join';
import { messages } from './messages';
import { navigation } from './navigation';
import { points } from './points';
import { rankings } from './rankings';
import { reminders } from './reminders';
import { rules } from './rules';
import { schoolCode } from './schoolCode';
import { schoolYear } from './schoolYear';
import { settings } from './settings';
import { staff } from './staff';
import { store } from './store';
import { students } from './students';

export const en = {
  common,
  errors,
  auth,
  join,
  settings,
  home,
  check,
  points,
  reminders,
  navigation,
  dashboard,
  students,
  staff,
  rules,
  calendar,
  schoolYear,
  schoolCode,
  growth,
  rankings,
  store,
  messages,
};
