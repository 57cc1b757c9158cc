import { buildWhatIsStale } from './builds.js';
import { install } from './steps.js';

await install();
await buildWhatIsStale();
