import { deleteDatabases } from './stand-ins/sqlite';

afterAll(deleteDatabases);
