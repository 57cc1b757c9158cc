import { standInStorage } from '../stand-in/storage';
import { postgresEngine } from '../storage/postgres-engine';
import { newDatabase, suitePostgres } from './test-postgres';

standInStorage.open = async () => postgresEngine(await newDatabase(suitePostgres() as string));
