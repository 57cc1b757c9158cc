import { perLanguage } from '../../language/language';
import { t } from '../../language/translate';
import type { PlanTemplate, Routine } from './model';
import { BLANK_ROUTINE, routineWith, type TypedRoutine } from './routine';

const tick = (text: string) => ({ text, kind: 'tick', required: true }) as const;
const check = (text: string) => ({ text, kind: 'passFail', required: true }) as const;
const measure = (text: string, unit: string, min: number | null = null, max: number | null = null) =>
  ({ text, kind: 'number', unit, min, max }) as const;
const photo = (text: string) => ({ text, kind: 'photo' }) as const;

const starter = (typed: TypedRoutine): Routine => routineWith(BLANK_ROUTINE, typed);

/**
 * Starting points. A maker's manual and local law come before them, so each is meant to be edited.
 * They are in the language of whoever adds one, and are that organisation's own text from then on.
 */
export const starterTemplates = perLanguage(() => ({
  airConditioner: starter({
    title: t('Air conditioner service'),
    intervalMonths: 3,
    estimatedMinutes: 45,
    instructions: t('Switch off at the isolator before opening the unit. Run it for ten minutes before measuring.'),
    checklist: [
      tick(t('Wash or replace the filters')),
      tick(t('Clean the indoor and outdoor coils')),
      check(t('Condensate drains freely')),
      check(t('No unusual noise, ice or oil stains')),
      measure(t('Air at the outlet while cooling'), '°C', 6, 16),
    ],
  }),
  generator: starter({
    title: t('Generator test run'),
    intervalMonths: 1,
    schedule: 'fixed',
    priority: 'high',
    estimatedMinutes: 60,
    instructions: t('Warn the building before transferring the load. Leave the selector on automatic when you finish.'),
    checklist: [
      check(t('Oil and coolant are at their marks, with no leaks')),
      measure(t('Fuel level'), '%', 60, 100),
      check(t('Starts at the first attempt')),
      check(t('Carries the load for 30 minutes')),
      tick(t('Set the selector back to automatic')),
    ],
  }),
  generatorService: starter({
    title: t('Generator full service'),
    intervalMonths: 12,
    intervalHours: 250,
    leadDays: 14,
    priority: 'high',
    estimatedMinutes: 240,
    instructions: t('Lock the set out so that it cannot start by itself while you work on it.'),
    checklist: [
      tick(t('Change the oil and the oil filter')),
      tick(t('Change the fuel and air filters')),
      check(t('Belts and hoses are sound')),
      check(t('The battery holds its charge under test')),
      check(t('Carries the load for 30 minutes')),
      photo(t('The control panel after the test')),
    ],
  }),
  extinguisher: starter({
    title: t('Extinguisher inspection'),
    intervalMonths: 1,
    schedule: 'fixed',
    leadDays: 5,
    estimatedMinutes: 5,
    instructions: t('Take one that fails out of use, and put a spare in its place.'),
    checklist: [
      check(t('In its place, signed and easy to reach')),
      check(t('The gauge is in the green')),
      check(t('Pin and seal are intact')),
      check(t('No dents, rust or blocked hose')),
    ],
  }),
  pump: starter({
    title: t('Pump inspection'),
    intervalMonths: 3,
    estimatedMinutes: 30,
    instructions: t('Listen to it running first. Isolate it before touching the coupling or the strainer.'),
    checklist: [
      check(t('Seals and joints are dry')),
      check(t('No unusual noise or vibration')),
      measure(t('Bearing temperature'), '°C', null, 80),
      measure(t('Outlet pressure'), 'bar'),
      tick(t('Clean the strainer')),
    ],
  }),
  vehicle: starter({
    title: t('Vehicle service'),
    intervalMonths: 12,
    intervalKm: 15_000,
    leadDays: 14,
    estimatedMinutes: 180,
    checklist: [
      tick(t('Change the oil and the oil filter')),
      check(t('Brakes, steering and lights work')),
      measure(t('Shallowest tyre tread'), 'mm', 3),
      tick(t('Top up coolant, brake and washer fluid')),
    ],
  }),
}));

export type StarterName = keyof ReturnType<typeof starterTemplates>;

export const starterNamed = (name: string | null | undefined): Routine | undefined =>
  Object.entries(starterTemplates()).find(([key]) => key === name)?.[1];

const listed = perLanguage(() =>
  Object.entries(starterTemplates()).map(([id, routine]) => ({ id, starter: true, ...routine })),
);

/** The starters that an organisation has not made its own yet, and whose titles are free. Each has its name as its id. */
export const startersBeside = (templates: readonly PlanTemplate[]): (Routine & { id: string; starter: boolean })[] =>
  listed().filter(({ id, title }) => !templates.some((each) => each.starterName === id || each.title === title));
