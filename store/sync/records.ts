import type { User } from '@harupum/domain/account';
import type { Attendance } from '@harupum/domain/attendance';
import type { CompanyDocument } from '@harupum/domain/document';
import type { Expense } from '@harupum/domain/expense';
import type { JournalEntry } from '@harupum/domain/journalEntry';
import type { Membership } from '@harupum/domain/membership';
import type { Payment } from '@harupum/domain/payment';
import type { PaySettings } from '@harupum/domain/paySettings';
import type { Project } from '@harupum/domain/project';
import type { Task } from '@harupum/domain/task';
import type { TbmReport } from '@harupum/domain/tbmReport';

/** The record type of each resource that `GET /sync` replicates. */
export interface ReplicatedRecords {
  attendances: Attendance;
  journalEntries: JournalEntry;
  expenses: Expense;
  payments: Payment;
}
export type ReplicatedResource = keyof ReplicatedRecords;

/** One month of replicated records, by resource and id. */
export type MonthRecords = {
  [Resource in ReplicatedResource]: Record<string, ReplicatedRecords[Resource]>;
};

/** The resources that each sync refetches whole. */
export interface Lists {
  account: User | null;
  projects: Project[];
  memberships: Membership[];
  documents: CompanyDocument[];
  tasks: Task[];
  tbmReports: TbmReport[];
  paySettings: PaySettings[];
}
export type ListName = keyof Lists;

export const EMPTY_LISTS: Lists = {
  account: null,
  projects: [],
  memberships: [],
  documents: [],
  tasks: [],
  tbmReports: [],
  paySettings: [],
};

export const LIST_NAMES = Object.keys(EMPTY_LISTS) as ListName[];

export interface Records extends Lists {
  /** By period. A write replaces only its own month, so its cost is independent of history. */
  months: Record<string, MonthRecords>;
}
