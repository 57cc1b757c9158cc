import { createRecordTable, type Migration } from './record-table';

export const fleet: Migration = async (db) => {
  await createRecordTable(db, 'vehicle', {
    columns: {
      plate: 'text',
      plateKey: 'text',
      pastUnits: 'json',
      model: 'text',
      year: 'integer?',
      unitId: 'text',
      odometerKm: 'integer',
      status: 'text',
    },
    references: { unitId: 'unit' },
    indexes: ['unitId', 'plateKey'],
  });
  await createRecordTable(db, 'odometerReading', {
    columns: {
      vehicleId: 'text',
      km: 'integer',
      readAt: 'text',
      userId: 'text',
      lat: 'decimal?',
      lng: 'decimal?',
      note: 'text?',
    },
    references: { vehicleId: 'vehicle' },
    indexes: ['vehicleId'],
  });
  await createRecordTable(db, 'route', {
    columns: {
      name: 'text',
      kind: 'text',
      unitId: 'text',
      vehicleId: 'text?',
      areas: 'json',
      scheduleDays: 'json',
      scheduledFrom: 'text',
    },
    references: { unitId: 'unit', vehicleId: 'vehicle' },
    indexes: ['unitId', 'vehicleId'],
  });
  await createRecordTable(db, 'routeRun', {
    columns: {
      routeId: 'text',
      date: 'text',
      unitId: 'text',
      vehicleId: 'text?',
      driverId: 'text?',
      status: 'text',
      startKm: 'integer?',
      endKm: 'integer?',
      startedAt: 'text?',
      reason: 'text?',
    },
    references: { routeId: 'route', unitId: 'unit', vehicleId: 'vehicle' },
    indexes: ['date', 'vehicleId'],
    unique: [['routeId', 'date']],
  });
};
