import { assetLabel, counted, loanReturn, overdueLoans, routeLabel, unitName, type Transfer } from '@fmm/core';
import type { HomePart } from '../../types/home';
import { useTransferViews, type TransferView } from '../transfers/useTransferViews';
import { useUnsentTransfer } from '../transfers/useUnsentTransfer';
import { useChanges } from '../useChanges';
import { useFormat } from '../useFormat';
import { useNav } from '../useNav';
import { useRecords } from '../useRecords';
import { useToday } from '../useToday';
import { useMoveNotices } from './useMoveNotices';
import { useRegisterReady } from './useRegisterReady';

type Rows = NonNullable<HomePart['rows']>;

const NAMED_ON_HOME = 2;

function useTransferRows(inTransit: readonly Transfer[]): Rows {
  const nav = useNav();
  const db = useRecords();
  const isIn = useTransferViews();
  const link = (view: TransferView, label: (count: number) => string) => {
    const [first, ...others] = inTransit.filter(isIn[view]);
    return (
      first && {
        label: label(others.length + 1),
        detail: routeLabel(db, first) + (others.length > 0 ? ` and ${others.length} more` : ''),
        onPress: () =>
          others.length > 0 ? nav.navigate('Transfers', { view }) : nav.navigate('Transfer', { id: first.id }),
      }
    );
  };
  const waiting = link('waiting', (count) => `${counted(count, 'transfer')} to receive`);
  const late = link('late', (count) => counted(count, 'late transfer'));
  return [
    waiting && { ...waiting, icon: 'download-outline', tone: 'violet' },
    late && { ...late, icon: 'alarm-outline', tone: 'red' },
  ];
}

function useLoanRows(wanted: boolean): Rows {
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const { allows, perform } = useChanges();
  const today = useToday();
  const overdue = wanted ? overdueLoans(db, today) : [];
  const look = { icon: 'hourglass-outline', tone: 'red' } as const;
  return [
    ...overdue.slice(0, NAMED_ON_HOME).map((asset) => {
      const lender = unitName(db, asset.loan.lenderUnitId);
      return {
        ...look,
        label: `Overdue loan: ${assetLabel(asset)}`,
        detail: `Due back at ${lender} on ${format.date(asset.loan.returnBy)}`,
        onPress: () => nav.navigate('Asset', { id: asset.id }),
        action: allows(loanReturn(asset)) && {
          label: 'Return',
          onPress: () => perform(`Returned to ${lender}`, loanReturn(asset)),
        },
      };
    }),
    overdue.length > NAMED_ON_HOME && {
      ...look,
      label: counted(overdue.length - NAMED_ON_HOME, 'more overdue loan'),
      detail: 'See them in the register',
      onPress: () => nav.navigate('Assets', { status: 'overdue' }),
    },
  ];
}

export function useAssetsHome(): HomePart {
  const nav = useNav();
  const db = useRecords();
  const inTransit = db.find('transfer', 'status', 'in_transit');
  const isDriver = db.actor.role === 'driver';
  const ready = useRegisterReady();
  const rows = [
    useUnsentTransfer(),
    ...useTransferRows(inTransit),
    ...useLoanRows(ready && !isDriver),
    ...useMoveNotices(),
  ];
  return {
    rows: isDriver ? [] : rows,
    tiles: [
      {
        label: 'Assets',
        detail: ready ? counted(db.all('asset').length, 'asset') : 'The register',
        icon: 'cube',
        tone: 'blue',
        onPress: () => nav.navigate('Assets'),
      },
      !isDriver && {
        label: 'Transfers',
        detail: inTransit.length > 0 ? `${inTransit.length.toLocaleString()} in transit` : 'Between units',
        icon: 'paper-plane',
        tone: 'violet',
        onPress: () => nav.navigate('Transfers'),
      },
    ],
  };
}
