import type { Project } from '@harupum/domain/project';

import { rootReducer } from '@/store/rootReducer';
import { recordsPulled } from '@/store/sync/confirmedRecordsSlice';
import { putRecord, REPLICATED_RESOURCES } from '@/store/sync/monthRecords';
import {
  EMPTY_LISTS,
  type Records,
  type ReplicatedRecords,
  type ReplicatedResource,
} from '@/store/sync/records';
import type { RootState } from '@/store/types';

type StateRecords = { projects: Project[] } & {
  [Resource in ReplicatedResource]?: ReplicatedRecords[Resource][];
};

/** Returns a state with these confirmed records, for testing selectors without a phone. */
export function buildState({ projects, ...replicatedRecords }: StateRecords): RootState {
  const records: Records = { ...EMPTY_LISTS, projects, months: {} };
  for (const resource of REPLICATED_RESOURCES) {
    for (const record of replicatedRecords[resource] ?? []) putRecord(records, resource, record);
  }
  return rootReducer(undefined, recordsPulled({ records, cursor: '1' }));
}
