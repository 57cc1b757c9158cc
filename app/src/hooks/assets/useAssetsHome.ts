import { assetCount, assetLabel, countOf, overdueLoans, routeLabel, t, transfersUnderWay, unitName } from '@fmm/core';
import type { HomePart } from '../../types/home';
import { useDeviceState } from '../sync/useDeviceState';
import { useOnlooker } from '../transfers/useOnlooker';
import { useUnsentTransfer } from '../transfers/useUnsentTransfer';
import { useFormat } from '../useFormat';
import { useNav } from '../useNav';
import { useRecords, useRoleMay } from '../useRecords';
import { useToday } from '../useToday';
import { useLoanReturn } from './useMove';
import { useMoveNotices } from './useMoveNotices';
import { useRegisterReady } from './useRegisterReady';

type Rows = NonNullable<HomePart['rows']>;

const NAMED_ON_HOME = 2;

function useTransferRows(underWay: ReturnType<typeof transfersUnderWay>): Rows {
  const nav = useNav();
  const db = useRecords();
  const link = (view: 'waiting' | 'late', label: (count: number) => string) => {
    const [first, ...others] = underWay[view];
    return (
      first && {
        label: label(others.length + 1),
        detail:
          others.length > 0
            ? t('{listed} and {more, number} more', { listed: routeLabel(db, first), more: others.length })
            : routeLabel(db, first),
        onPress: () =>
          others.length > 0 ? nav.navigate('Transfers', { view }) : nav.navigate('Transfer', { id: first.id }),
      }
    );
  };
  const waiting = link('waiting', (count) =>
    t('{count, plural, one {# transfer} other {# transfers}} to receive', { count }),
  );
  const late = link('late', (count) => t('{count, plural, one {# late transfer} other {# late transfers}}', { count }));
  return [
    waiting && { ...waiting, icon: 'download-outline', tone: 'violet' },
    late && { ...late, icon: 'alarm-outline', tone: 'red' },
  ];
}

function useLoanRows(wanted: boolean): Rows {
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const returnOf = useLoanReturn();
  const today = useToday();
  const overdue = wanted ? overdueLoans(db, today) : [];
  const look = { icon: 'hourglass-outline', tone: 'red' } as const;
  return [
    ...overdue.slice(0, NAMED_ON_HOME).map((asset) => {
      const lender = unitName(db, asset.loan.lenderUnitId);
      return {
        ...look,
        label: t('Overdue loan: {asset}', { asset: assetLabel(asset) }),
        detail: t('Due back at {lender} on {date}', { lender, date: format.date(asset.loan.returnBy) }),
        onPress: () => nav.navigate('Asset', { id: asset.id }),
        action: returnOf(asset),
      };
    }),
    overdue.length > NAMED_ON_HOME && {
      ...look,
      label: t('{count, plural, one {# more overdue loan} other {# more overdue loans}}', {
        count: overdue.length - NAMED_ON_HOME,
      }),
      detail: t('See them in the register'),
      onPress: () => nav.navigate('Assets', { status: 'overdue' }),
    },
  ];
}

export function useAssetsHome(): HomePart {
  const db = useRecords();
  const underWay = transfersUnderWay(db, useOnlooker());
  const inTransit = underWay.transit;
  const isDriver = db.actor.role === 'driver';
  const moves = useRoleMay()('asset move');
  const ready = useRegisterReady();
  const homeOnly = useDeviceState((state) => state.homeOnly);
  const chasesLoans = (ready || homeOnly) && !isDriver;
  const today = useToday();
  const rows = [useUnsentTransfer(), ...useTransferRows(underWay), ...useLoanRows(chasesLoans), ...useMoveNotices()];
  return {
    rows: isDriver ? [] : rows,
    tiles: [
      {
        label: t('Assets'),
        detail: ready ? assetCount(countOf(db, 'asset')) : t('The register'),
        icon: 'cube',
        tone: 'blue',
        group: 'assets',
        opens: 'Assets',
        waiting: chasesLoans ? overdueLoans(db, today).length : 0,
      },
      moves && {
        label: t('Move'),
        detail: t('One asset or many'),
        icon: 'swap-horizontal',
        tone: 'green',
        group: 'assets',
        opens: 'Move',
      },
      !isDriver && {
        label: t('Transfers'),
        detail:
          inTransit.length > 0 ? t('{count, number} in transit', { count: inTransit.length }) : t('Between units'),
        icon: 'paper-plane',
        tone: 'violet',
        group: 'assets',
        opens: 'Transfers',
        waiting: underWay.waiting.length,
      },
    ],
  };
}
