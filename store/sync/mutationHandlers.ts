import type { ApiClient } from '@/services/apiClient';
import type { Records } from '@/store/sync/records';

export interface MutationContext {
  userId: string;
  /** When the user performed the action. */
  createdAt: string;
}

/** The handlers of one feature. `Payloads` maps each mutation type to its payload. */
export type MutationHandlers<Payloads> = {
  [Type in keyof Payloads]: {
    /**
     * Makes the change that the server will make, on an Immer draft. It must be idempotent,
     * because a sent item is applied again to records that already contain it.
     */
    applyChange(records: Records, payload: Payloads[Type], context: MutationContext): void;
    sendRequest(apiClient: ApiClient, payload: Payloads[Type]): Promise<unknown>;
  };
};
