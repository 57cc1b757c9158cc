import type { Routine } from './model';
import { BLANK_ROUTINE, routineWith, type TypedRoutine } from './routine';

const tick = (text: string) => ({ text, kind: 'tick', required: true }) as const;
const check = (text: string) => ({ text, kind: 'passFail', required: true }) as const;
const measure = (text: string, unit: string, min: number | null = null, max: number | null = null) =>
  ({ text, kind: 'number', unit, min, max }) as const;
const photo = (text: string) => ({ text, kind: 'photo' }) as const;

const starter = (typed: TypedRoutine): Routine => routineWith(BLANK_ROUTINE, typed);

/** Starting points. A maker's manual and local law come before them, so each is meant to be edited. */
export const STARTER_TEMPLATES = {
  airConditioner: starter({
    title: 'Air conditioner service',
    intervalMonths: 3,
    estimatedMinutes: 45,
    instructions: 'Switch off at the isolator before opening the unit. Run it for ten minutes before measuring.',
    checklist: [
      tick('Wash or replace the filters'),
      tick('Clean the indoor and outdoor coils'),
      check('Condensate drains freely'),
      check('No unusual noise, ice or oil stains'),
      measure('Air at the outlet while cooling', '°C', 6, 16),
    ],
  }),
  generator: starter({
    title: 'Generator test run',
    intervalMonths: 1,
    schedule: 'fixed',
    priority: 'high',
    estimatedMinutes: 60,
    instructions: 'Warn the building before transferring the load. Leave the selector on automatic when you finish.',
    checklist: [
      check('Oil and coolant are at their marks, with no leaks'),
      measure('Fuel level', '%', 60, 100),
      check('Starts at the first attempt'),
      check('Carries the load for 30 minutes'),
      tick('Set the selector back to automatic'),
    ],
  }),
  generatorService: starter({
    title: 'Generator full service',
    intervalMonths: 12,
    intervalHours: 250,
    leadDays: 14,
    priority: 'high',
    estimatedMinutes: 240,
    instructions: 'Lock the set out so that it cannot start by itself while you work on it.',
    checklist: [
      tick('Change the oil and the oil filter'),
      tick('Change the fuel and air filters'),
      check('Belts and hoses are sound'),
      check('The battery holds its charge under test'),
      check('Carries the load for 30 minutes'),
      photo('The control panel after the test'),
    ],
  }),
  extinguisher: starter({
    title: 'Extinguisher inspection',
    intervalMonths: 1,
    schedule: 'fixed',
    leadDays: 5,
    estimatedMinutes: 5,
    instructions: 'Take one that fails out of use, and put a spare in its place.',
    checklist: [
      check('In its place, signed and easy to reach'),
      check('The gauge is in the green'),
      check('Pin and seal are intact'),
      check('No dents, rust or blocked hose'),
    ],
  }),
  pump: starter({
    title: 'Pump inspection',
    intervalMonths: 3,
    estimatedMinutes: 30,
    instructions: 'Listen to it running first. Isolate it before touching the coupling or the strainer.',
    checklist: [
      check('Seals and joints are dry'),
      check('No unusual noise or vibration'),
      measure('Bearing temperature', '°C', null, 80),
      measure('Outlet pressure', 'bar'),
      tick('Clean the strainer'),
    ],
  }),
  vehicle: starter({
    title: 'Vehicle service',
    intervalMonths: 12,
    intervalKm: 15_000,
    leadDays: 14,
    estimatedMinutes: 180,
    checklist: [
      tick('Change the oil and the oil filter'),
      check('Brakes, steering and lights work'),
      measure('Shallowest tyre tread', 'mm', 3),
      tick('Top up coolant, brake and washer fluid'),
    ],
  }),
};

export type StarterName = keyof typeof STARTER_TEMPLATES;

export const starterNamed = (name: string | null | undefined): Routine | undefined =>
  Object.entries(STARTER_TEMPLATES).find(([key]) => key === name)?.[1];

const STARTERS = Object.entries(STARTER_TEMPLATES).map(([id, routine]) => ({ id, starter: true, ...routine }));

/** The starters that an organisation has not made its own yet. Each has its name as its id. */
export const startersBeside = (templates: readonly Routine[]): (Routine & { id: string; starter: boolean })[] =>
  STARTERS.filter(({ title }) => !templates.some((each) => each.title === title));
