import { exportName, plansOfWork, t, workSheet, type ChosenWork } from '@fmm/core';
import { Platform } from 'react-native';
import type { Action, Optional } from '../../types/look';
import { handOff } from '../../utils/hand-off';
import { useViewpoint } from '../agenda/useOutlooks';
import { useDocuments } from '../useDocuments';
import { useNav } from '../useNav';
import { useRecords, useRoleMay } from '../useRecords';

/** What can be done for a contractor with a selection of plans, jobs or orders. */
export function useContractorActions(): (work: ChosenWork, done: () => void) => Optional<Action> {
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const viewpoint = useViewpoint();
  const { print, exportPdf } = useDocuments();
  return (work, done) => {
    const sheet = () => workSheet(db, work, viewpoint);
    const planIds = plansOfWork(db, work);
    const recordVisit = () => {
      done();
      nav.navigate('VisitForm', { plans: handOff(planIds) });
    };
    return [
      {
        label: t('Work sheet'),
        icon: 'print-outline',
        // A phone's share sheet offers its printers too, and a browser's print dialog saves a PDF.
        onPress: () =>
          Platform.OS === 'web' ? print(sheet) : exportPdf(exportName('work-sheet', viewpoint.today), sheet),
      },
      may('visit create') &&
        planIds.length > 0 && { label: t('Record visit'), icon: 'ribbon-outline', onPress: recordVisit },
    ];
  };
}
