import { MANAGERS, OFFICE, phrase } from '@fmm/core';
import { BudgetFormScreen } from '../../screens/contracts/BudgetFormScreen';
import { BudgetScreen } from '../../screens/contracts/BudgetScreen';
import { ContractFormScreen } from '../../screens/contracts/ContractFormScreen';
import { ContractListScreen } from '../../screens/contracts/ContractListScreen';
import { ContractScreen } from '../../screens/contracts/ContractScreen';
import type { PaneParams, RouteTable } from '../route';

export type ContractRoutes = {
  Contracts: PaneParams | undefined;
  Contract: { id: string };
  ContractForm: { id?: string } | undefined;
  Budget: { id: string };
  BudgetForm: { id?: string; contractId?: string } | undefined;
};

export const contractRoutes: RouteTable<ContractRoutes> = {
  Contracts: { path: 'contracts', title: phrase('Contracts'), screen: () => ContractListScreen, roles: OFFICE },
  Contract: { path: 'contracts/:id', title: phrase('Contract'), screen: () => ContractScreen, roles: OFFICE },
  ContractForm: {
    path: 'contracts/form',
    title: phrase('Contract form'),
    screen: () => ContractFormScreen,
    roles: MANAGERS,
  },
  Budget: { path: 'budgets/:id', title: phrase('Budget'), screen: () => BudgetScreen, roles: OFFICE },
  BudgetForm: { path: 'budgets/form', title: phrase('Budget form'), screen: () => BudgetFormScreen, roles: MANAGERS },
};
