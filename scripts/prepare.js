// npm runs this after installing in a checkout, before packing, and when installing from a git address.
import { buildWhatIsStale } from './builds.js';

await buildWhatIsStale();
