import type { TbmFields, TbmInput, TbmReport } from '@harupum/domain/tbmReport';

import { deleteTbmReport } from '@/services/tbmReportService';
import { enqueueMutations } from '@/store/sync/queueThunks';
import { removeQueueItems } from '@/store/sync/removeQueueItems';
import { runOnlineAction } from '@/store/sync/runOnlineAction';
import { selectFailedItems, selectPendingItems } from '@/store/sync/syncSelectors';
import { selectTbmReport } from '@/store/tbm/tbmSelectors';
import type { AppThunk } from '@/store/types';
import { getChangedFields } from '@/utils/getChangedFields';

export type TbmDraft = Omit<TbmFields, 'status'>;

function enqueueSave(id: string, input: TbmInput): AppThunk {
  return enqueueMutations([{ type: 'saveTbmReport', payload: { id, input } }]);
}

/**
 * Queues a new draft whole, and otherwise the fields that differ from `previous`. Consecutive
 * unsent saves of one draft are merged into one queue item.
 */
export function saveTbmDraft(id: string, previous: TbmDraft, draft: TbmDraft): AppThunk {
  return async (dispatch, getState) => {
    const stored = selectTbmReport(getState(), id);
    if (stored?.status === 'submitted') return;
    const changes = stored ? getChangedFields(previous, draft) : draft;

    const lastItem = selectPendingItems(getState()).at(-1);
    const lastMutation = lastItem?.mutations[0];
    if (lastItem && lastMutation?.type === 'saveTbmReport' && lastMutation.payload.id === id) {
      // The replacement is stored first, so that ending the app in between loses nothing.
      await dispatch(enqueueSave(id, { ...lastMutation.payload.input, ...changes }));
      await dispatch(removeQueueItems([lastItem]));
    } else {
      await dispatch(enqueueSave(id, changes));
    }
  };
}

/** Sends the whole report, so that what is locked is what the leader saw. */
export function submitTbmReport(id: string, draft: TbmDraft): AppThunk {
  return enqueueSave(id, { ...draft, status: 'submitted' });
}

export function confirmTbmReport({ id, revision, projectId, date }: TbmReport): AppThunk {
  return async (dispatch, getState, { timeSource }) => {
    const payload = { id, revision, projectId, date, confirmedAt: timeSource.now().toISOString() };
    await dispatch(enqueueMutations([{ type: 'confirmTbmReport', payload }]));
    // A rejected confirmation of an older revision can never succeed, and this one replaces it.
    const outdatedItems = selectFailedItems(getState()).filter(({ mutations }) =>
      mutations.some(({ type, payload }) => type === 'confirmTbmReport' && payload.id === id),
    );
    await dispatch(removeQueueItems(outdatedItems));
  };
}

export function removeTbmDraft(id: string): AppThunk<Promise<null>> {
  return runOnlineAction((apiClient) => deleteTbmReport(apiClient, id));
}
