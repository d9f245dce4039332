import { attendanceDescribers } from '@/components/attendance/attendanceDescribers';
import { accountDescribers } from '@/components/auth/accountDescribers';
import { documentDescribers } from '@/components/documents/documentDescribers';
import { journalDescribers } from '@/components/journal/journalDescribers';
import { paymentDescribers } from '@/components/pay/paymentDescribers';
import { photoDescribers } from '@/components/photos/photoDescribers';
import { projectDescribers } from '@/components/projects/projectDescribers';
import type {
  DescriptionContext,
  MutationDescribers,
  MutationDescription,
} from '@/components/sync/mutationDescribers';
import { taskDescribers } from '@/components/tasks/taskDescribers';
import { tbmDescribers } from '@/components/tbm/tbmDescribers';
import type { Mutation, MutationPayloads, MutationType } from '@/store/sync/mutations';

// A new mutation type fails the type check until it has a describer here.
const describers: MutationDescribers<MutationPayloads> = {
  ...accountDescribers,
  ...attendanceDescribers,
  ...journalDescribers,
  ...projectDescribers,
  ...documentDescribers,
  ...taskDescribers,
  ...tbmDescribers,
  ...photoDescribers,
  ...paymentDescribers,
};

export function describeMutation<Type extends MutationType>(
  mutation: Mutation<Type>,
  context: DescriptionContext,
): MutationDescription {
  return describers[mutation.type](mutation.payload, context);
}
