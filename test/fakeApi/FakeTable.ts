import { DomainError } from '@harupum/domain/errors';

export type FakeRecord = { id: string } | { code: string } | { projectId: string; userId?: string };

/** Invites are keyed by `code`, memberships by `projectId/userId`, pay settings by `projectId`. */
function getKey(record: FakeRecord): string {
  if ('id' in record) return record.id;
  if ('code' in record) return record.code;
  return record.userId ? `${record.projectId}/${record.userId}` : record.projectId;
}

/** The records of one resource, with the versions and tombstones that `GET /sync` needs. */
export class FakeTable<Row extends FakeRecord> {
  private readonly records = new Map<string, Row>();
  private readonly versions = new Map<string, number>();

  constructor(private readonly incrementVersion: () => number) {}

  find(key: string): Row | undefined {
    return this.records.get(key);
  }

  /** Throws `not_found`, which the API returns as 404, when `key` is missing. */
  get(key: string): Row {
    const record = this.find(key);
    if (!record) throw new DomainError('not_found', `No record has key ${key}`);
    return record;
  }

  list(): Row[] {
    return [...this.records.values()];
  }

  put(record: Row): Row {
    this.records.set(getKey(record), record);
    this.versions.set(getKey(record), this.incrementVersion());
    return record;
  }

  delete(key: string): void {
    this.records.delete(key);
    this.versions.set(key, this.incrementVersion());
  }

  deleteWhere(predicate: (record: Row) => boolean): void {
    for (const record of this.list().filter(predicate)) this.delete(getKey(record));
  }

  isDeleted(key: string): boolean {
    return this.versions.has(key) && !this.records.has(key);
  }

  listChanges(afterVersion: number): { records: Row[]; deletedIds: string[] } {
    const keys = [...this.versions]
      .filter(([, version]) => version > afterVersion)
      .map(([key]) => key);
    return {
      records: keys.flatMap((key) => this.find(key) ?? []),
      deletedIds: keys.filter((key) => this.isDeleted(key)),
    };
  }
}
