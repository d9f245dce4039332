import type { User } from '@harupum/domain/account';

import { type FakeRecord, FakeTable } from './FakeTable';

/** Records by table name, which is the resource's path in camel case: `{ journalEntries: [] }`. */
export type SeedRecords = Record<string, FakeRecord[]>;

/** The records that one user can see. Accounts share none, so the fake needs no permission rules. */
export class FakeAccount {
  syncVersion = 0;
  private readonly tables: Record<string, FakeTable<FakeRecord>> = {};

  constructor(public user: User) {}

  getTable<Row extends FakeRecord>(name: string): FakeTable<Row> {
    this.tables[name] ??= new FakeTable(() => ++this.syncVersion);
    return this.tables[name] as FakeTable<Row>;
  }

  /** Stores `records` as given, without validation or derived records. */
  seed(records: SeedRecords): void {
    for (const [name, rows] of Object.entries(records)) {
      rows.forEach((row) => this.getTable(name).put(row));
    }
  }

  deleteProjectRecords(projectId: string): void {
    for (const table of Object.values(this.tables)) {
      table.deleteWhere((record) => 'projectId' in record && record.projectId === projectId);
    }
  }
}
