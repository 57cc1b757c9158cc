import { forgetAll } from '../utils/tab-memory';
import { deleteDatabases } from './stand-ins/sqlite';

afterEach(forgetAll);
afterAll(deleteDatabases);
