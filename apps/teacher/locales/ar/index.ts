import { admin } from './admin';
import { attendance } from './attendance';
import { auth } from './auth';
import { calendar } from './calendar';
import { chat } from './chat';
import { circle } from './circle';
import { common } from './common';
import { facility } from './facility';
import { family } from './family';
import { home } from './home';
import { mushaf } from './mushaf';
import { page } from './page';
import { recitation } from './recitation';
import { roster } from './roster';
import { settings } from './settings';
import { statistics } from './statistics';
import { student } from './student';
import { sync } from './sync';
import { units } from './units';

// `[masculine|feminine]` follows the teacher addressed, and `<masculine|feminine>` the student or group named.
export const text = {
  admin,
  attendance,
  auth,
  calendar,
  chat,
  circle,
  common,
  facility,
  family,
  home,
  mushaf,
  page,
  recitation,
  roster,
  settings,
  statistics,
  student,
  sync,
  units,
};
