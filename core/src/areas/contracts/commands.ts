import {
  changeBudgetStatus,
  closeBudget,
  createBudget,
  deleteBudget,
  undoBudgetClosing,
  updateBudget,
} from './budget-commands';
import {
  changeContractStatus,
  createAdjustment,
  createContract,
  deleteAdjustment,
  deleteContract,
  updateContract,
} from './contract-commands';
import { createExpense, deleteExpense, updateExpense } from './expense-commands';

export const contractCommands = {
  'contract create': createContract,
  'contract update': updateContract,
  'contract status': changeContractStatus,
  'contract delete': deleteContract,
  'contractAdjustment create': createAdjustment,
  'contractAdjustment delete': deleteAdjustment,
  'budget create': createBudget,
  'budget update': updateBudget,
  'budget status': changeBudgetStatus,
  'budget close': closeBudget,
  'budget unclose': undoBudgetClosing,
  'budget delete': deleteBudget,
  'expense create': createExpense,
  'expense update': updateExpense,
  'expense delete': deleteExpense,
};
