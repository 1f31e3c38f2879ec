import { alarms } from './alarms';
import { auth } from './auth';
import { closing } from './closing';
import { cloud } from './cloud';
import { common } from './common';
import { course } from './course';
import { fitness } from './fitness';
import { format } from './format';
import { forms } from './forms';
import { handoff } from './handoff';
import { imports } from './imports';
import { log } from './log';
import { incidents } from './incidents';
import { pace } from './pace';
import { practice } from './practice';
import { race } from './race';
import { results } from './results';
import { roster } from './roster';
import { runnerList } from './runnerList';
import { settings } from './settings';
import { share } from './share';
import { storage } from './storage';
import { sync } from './sync';
import { tabs } from './tabs';
import { teams } from './teams';
import { updates } from './updates';
import { vanSheet } from './vanSheet';

export const en = {
  alarms,
  auth,
  closing,
  cloud,
  common,
  course,
  fitness,
  format,
  forms,
  handoff,
  imports,
  log,
  incidents,
  pace,
  practice,
  race,
  results,
  roster,
  runnerList,
  settings,
  share,
  storage,
  sync,
  tabs,
  teams,
  updates,
  vanSheet,
} as const;
