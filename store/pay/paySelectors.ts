import type { Payment } from '@harupum/domain/payment';
import {
  PAY_SETTINGS_DEFAULTS,
  type PaySettings,
  type PaySettingsFields,
} from '@harupum/domain/paySettings';
import type { Project } from '@harupum/domain/project';
import {
  calculateSettlement,
  getOutstandingKrw,
  type Settlement,
} from '@harupum/domain/settlement';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { orderBy } from 'es-toolkit';

import type { MonthRecords } from '@/store/sync/records';
import {
  selectHasPendingMutation,
  selectMonth,
  selectMonths,
  selectRecords,
} from '@/store/sync/syncSelectors';
import type { RootState } from '@/store/types';

export interface OutstandingMonth {
  project: Project;
  period: string;
  outstandingKrw: number;
}

function getPaySettings(savedSettings: PaySettings[], projectId: string): PaySettingsFields {
  return (
    savedSettings.find((settings) => settings.projectId === projectId) ?? PAY_SETTINGS_DEFAULTS
  );
}

const listPayments = weakMapMemoize((month: MonthRecords, projectId: string): Payment[] =>
  orderBy(
    Object.values(month.payments).filter((payment) => payment.projectId === projectId),
    ['paidDate', 'id'],
    ['desc', 'asc'],
  ),
);

// Memoized per month, so that a write recalculates only the month that it changed.
const getSettlement = weakMapMemoize(
  (
    month: MonthRecords,
    settings: PaySettingsFields,
    period: string,
    projectId: string,
  ): Settlement =>
    calculateSettlement({
      period,
      settings,
      entries: Object.values(month.journalEntries).filter((entry) => entry.projectId === projectId),
      payments: listPayments(month, projectId),
    }),
);

function selectSavedSettings(state: RootState): PaySettings[] {
  return selectRecords(state).paySettings;
}

export function selectPaySettings(state: RootState, projectId: string): PaySettingsFields {
  return getPaySettings(selectSavedSettings(state), projectId);
}

/** Returns the payments for work month `period`, latest first. */
export function selectPayments(state: RootState, period: string, projectId: string): Payment[] {
  return listPayments(selectMonth(state, period), projectId);
}

export function selectSettlement(state: RootState, period: string, projectId: string): Settlement {
  const settings = selectPaySettings(state, projectId);
  return getSettlement(selectMonth(state, period), settings, period, projectId);
}

export function selectIsPaymentPending(state: RootState, paymentId: string): boolean {
  return selectHasPendingMutation(
    state,
    ({ type, payload }) => type === 'savePayment' && payload.payment.id === paymentId,
  );
}

export const selectProjectIdsWithPayments = createSelector(
  [selectMonths],
  (months): Set<string> => {
    const payments = Object.values(months).flatMap((month) => Object.values(month.payments));
    return new Set(payments.map((payment) => payment.projectId));
  },
);

/** The projects for which the user has recorded a payment or set `trackPayments`. */
export const selectTrackedProjects = createSelector(
  [
    (state: RootState) => selectRecords(state).projects,
    selectSavedSettings,
    selectProjectIdsWithPayments,
  ],
  (projects, savedSettings, projectIdsWithPayments): Project[] =>
    projects.filter(
      ({ id }) => projectIdsWithPayments.has(id) || getPaySettings(savedSettings, id).trackPayments,
    ),
);

/** Argument: `currentPeriod`. The earlier months of tracked projects that are unpaid, latest first. */
export const selectOutstandingMonths = createSelector(
  [
    selectMonths,
    selectTrackedProjects,
    selectSavedSettings,
    (_state: RootState, currentPeriod: string) => currentPeriod,
  ],
  (months, projects, savedSettings, currentPeriod): OutstandingMonth[] => {
    const finishedMonths = Object.entries(months).filter(([period]) => period < currentPeriod);
    const balances = projects.flatMap((project) => {
      const settings = getPaySettings(savedSettings, project.id);
      return finishedMonths.map(([period, month]) => ({
        project,
        period,
        outstandingKrw: getOutstandingKrw(getSettlement(month, settings, period, project.id)),
      }));
    });
    const outstandingMonths = balances.filter(({ outstandingKrw }) => outstandingKrw > 0);
    return orderBy(outstandingMonths, ['period', 'outstandingKrw'], ['desc', 'desc']);
  },
);
