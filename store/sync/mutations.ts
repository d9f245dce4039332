import type { ApiClient } from '@/services/apiClient';
import { accountMutations, type AccountPayloads } from '@/store/account/accountMutations';
import {
  attendanceMutations,
  type AttendancePayloads,
} from '@/store/attendance/attendanceMutations';
import { documentMutations, type DocumentPayloads } from '@/store/documents/documentMutations';
import { expenseMutations, type ExpensePayloads } from '@/store/journal/expenseMutations';
import { journalMutations, type JournalPayloads } from '@/store/journal/journalMutations';
import { paymentMutations, type PaymentPayloads } from '@/store/pay/paymentMutations';
import { photoMutations, type PhotoPayloads } from '@/store/photos/photoMutations';
import { projectMutations, type ProjectPayloads } from '@/store/projects/projectMutations';
import type { MutationContext, MutationHandlers } from '@/store/sync/mutationHandlers';
import type { Records } from '@/store/sync/records';
import { taskMutations, type TaskPayloads } from '@/store/tasks/taskMutations';
import { tbmMutations, type TbmPayloads } from '@/store/tbm/tbmMutations';

// Mutation types and payloads are stored on the phone: renaming one needs a storage migration.
export type MutationPayloads = AccountPayloads &
  AttendancePayloads &
  JournalPayloads &
  ExpensePayloads &
  ProjectPayloads &
  DocumentPayloads &
  TaskPayloads &
  TbmPayloads &
  PhotoPayloads &
  PaymentPayloads;

const handlers: MutationHandlers<MutationPayloads> = {
  ...accountMutations,
  ...attendanceMutations,
  ...journalMutations,
  ...expenseMutations,
  ...projectMutations,
  ...documentMutations,
  ...taskMutations,
  ...tbmMutations,
  ...photoMutations,
  ...paymentMutations,
};

export type MutationType = keyof MutationPayloads;

export type Mutation<Types extends MutationType = MutationType> = {
  [Type in Types]: { type: Type; payload: MutationPayloads[Type] };
}[Types];

export function applyMutation<Type extends MutationType>(
  records: Records,
  mutation: Mutation<Type>,
  context: MutationContext,
): void {
  handlers[mutation.type].applyChange(records, mutation.payload, context);
}

export function sendMutation<Type extends MutationType>(
  apiClient: ApiClient,
  mutation: Mutation<Type>,
): Promise<unknown> {
  return handlers[mutation.type].sendRequest(apiClient, mutation.payload);
}
