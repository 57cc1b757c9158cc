export * from './meter';
export * from './reading-fields';
export * from './reading-rules';
export * from './reading-writes';
export { onMeterOfThen, timeOnOldMeter, type MeterReplacement } from './replacements';
