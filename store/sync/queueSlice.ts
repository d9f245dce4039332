import type { ErrorBody } from '@harupum/domain/errors';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionLoaded } from '@/store/session/sessionActions';
import type { Mutation } from '@/store/sync/mutations';

/** One user action. Each of its mutations is one request. */
export interface QueueItem {
  /** Unique across phones, unlike `sequence`. */
  id: string;
  sequence: number;
  createdAt: string;
  mutations: Mutation[];
  /** The server's response when it rejected one of the mutations. */
  failure?: ErrorBody;
}

export type FailedItem = Required<QueueItem>;

interface QueueState {
  /** Sent and pending items, in sequence order. */
  items: QueueItem[];
  failedItems: FailedItem[];
  /** Items are sent in order, so those up to this sequence are sent and the rest are pending. */
  sentSequence: number;
  /** The highest sequence in use. */
  lastSequence: number;
}

const initialState: QueueState = { items: [], failedItems: [], sentSequence: 0, lastSequence: 0 };

function isFailedItem(item: QueueItem): item is FailedItem {
  return item.failure !== undefined;
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    itemEnqueued(state, { payload: item }: PayloadAction<QueueItem>) {
      if (isFailedItem(item)) state.failedItems.push(item);
      else state.items.push(item);
      state.lastSequence = item.sequence;
    },
    itemSent(state, { payload: sequence }: PayloadAction<number>) {
      state.sentSequence = sequence;
    },
    itemFailed(state, { payload: failedItem }: PayloadAction<FailedItem>) {
      state.items = state.items.filter((item) => item.sequence !== failedItem.sequence);
      state.failedItems.push(failedItem);
    },
    itemsRemoved(state, action: PayloadAction<number[]>) {
      const sequences = new Set(action.payload);
      state.items = state.items.filter((item) => !sequences.has(item.sequence));
      state.failedItems = state.failedItems.filter((item) => !sequences.has(item.sequence));
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionLoaded, (_state, { payload: { queueItems, sentSequence } }) => ({
      items: queueItems.filter((item) => !isFailedItem(item)),
      failedItems: queueItems.filter(isFailedItem),
      sentSequence,
      lastSequence: Math.max(sentSequence, queueItems.at(-1)?.sequence ?? 0),
    })),
});

export const { itemEnqueued, itemSent, itemFailed, itemsRemoved } = queueSlice.actions;
