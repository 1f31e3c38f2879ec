// The way to every screen that a captain can reach mid-race, for the accessibility test and the benchmark.
import type { Locator, Page } from '@playwright/test';

/** A string is a tab, and a pattern is a button. Each way starts on Race home. */
export type Step = string | RegExp;

const incident = (...steps: RegExp[]) => [/^Something went wrong/, ...steps];
const courseTool = (tool: RegExp) => ['Course', /^Course tools/, tool];

export const tour: Record<string, Step[]> = {
  Pace: ['Pace'],
  Course: ['Course'],
  Roster: ['Roster'],
  Settings: ['Settings'],
  Recorder: [/^Record a handoff/],
  FixTimeOverRecorder: [/^Record a handoff/, /^Fix a time/],
  TextUpdate: [/^Text update/],
  UpdateCode: [/^Text update/, /^Show a QR code/],
  ScanUpdate: [/^Text update/, /^Scan a QR code/],
  RaceLog: [/^Race log/],
  DriveTimes: [/^Drive times/],
  Fitness: [/^My fitness/],
  Share: [/^Share/],
  VanSheet: [/^Share/, /^Van sheet/],
  Results: [/^Share/, /^Results in full/],
  LegBreakdown: ['Pace', /^Leg \d+,/],
  LegForm: ['Course', /^Add a leg/],
  ImportCourse: courseTool(/Import the course/),
  ReorderLegs: courseTool(/Drag them into place/),
  Loops: courseTool(/Repeat loops/),
  ClosingTimes: courseTool(/Closing times/),
  Temperatures: courseTool(/One low and high/),
  Member: ['Roster', /^Runner \d/],
  MemberForm: ['Roster', /^Add a runner/],
  Wishes: ['Roster', /^Runner \d/, /^Wishes/],
  AssignLeg: ['Roster', /^Leg \d+/],
  PasteRunners: ['Roster', /^Paste/],
  RunningOrder: ['Roster', /^Running order/],
  Incidents: incident(),
  RunnerOut: incident(/^A runner can’t go on/, /^Runner \d/),
  SwapLegs: incident(/^Swap two legs/),
  LegPace: incident(/^A slower pace/, /^Leg \d/),
  OutOfForm: incident(/^Leave a leg out/),
  Hold: incident(/^A hold or restart/),
  SkipLeg: incident(/^Skip a leg/),
  LateStart: incident(/^A late start/),
  FixTime: incident(/^Fix a time/),
  RaceSetup: ['Settings', /^Race setup/],
  RaceAgain: ['Settings', /^Race again/],
  Sync: ['Settings', /^Sync/],
  DisplayName: ['Settings', /^Change your name/],
  YourData: ['Settings', /^Your data/],
};

export const controlFor = (page: Page, step: Step): Locator =>
  page.getByRole(typeof step === 'string' ? 'tab' : 'button', { name: step }).first();
