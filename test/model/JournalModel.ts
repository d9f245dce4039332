// What the user did and saw succeed. The oracle imports no product code.

/** The values that one field may hold once every phone has synced. */
export class Field<Value> {
  /** `phone` is null once the write is known to have reached the server. */
  private writes: { value: Value; phone: object | null }[];

  constructor(initialValue: Value) {
    this.writes = [{ value: initialValue, phone: null }];
  }

  get allowedValues(): Value[] {
    return this.writes.map(({ value }) => value);
  }

  /** A write replaces every earlier one, except those that another phone has yet to send. */
  writeValue(phone: object, value: Value): void {
    const concurrentWrites = this.writes.filter((write) => ![null, phone].includes(write.phone));
    this.writes = [...concurrentWrites, { value, phone }];
  }

  markCommitted(phone: object): void {
    for (const write of this.writes) if (write.phone === phone) write.phone = null;
  }
}

export interface DayKey {
  projectId: string;
  date: string;
}

export interface AttendanceModel {
  projectId: string;
  clockInAt: string;
  clockOutTaps: string[];
  typedTimes: Field<{ clockInAt: string; clockOutAt: string } | null>;
}

export interface DayModel extends DayKey {
  /** Null while the units follow the worked time. */
  typedUnits: Field<number | null>;
  /** Null after a deletion, which removes the wage if it leaves the day empty. */
  wageKrw: Field<number | null>;
  notes: Field<string>;
}

/** An expense or a payment. */
export interface AmountModel {
  fixedFields: Record<string, string>;
  amountKrw: Field<number>;
  memo: Field<string>;
}

export const MS_PER_HOUR = 3_600_000;

export function getSeoulDate(time: string | number): string {
  return new Date(new Date(time).getTime() + 9 * MS_PER_HOUR).toISOString().slice(0, 10);
}

export function isOverdue(clockInAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(clockInAt) > 16 * MS_PER_HOUR;
}

/** A deletion is final, so a deleted record leaves its map and later edits of it are ignored. */
export class JournalModel {
  readonly attendances = new Map<string, AttendanceModel>();
  readonly expenses = new Map<string, AmountModel>();
  readonly payments = new Map<string, AmountModel>();
  readonly days = new Map<string, DayModel>();
  /** Every day that each attendance has been on, by attendance id. */
  private readonly attendanceDays = new Map<string, DayModel[]>();
  /** The phone that created each record, by record id. */
  private readonly creators = new Map<string, object>();
  private readonly fields: Field<unknown>[] = [];

  constructor(private readonly projects: { id: string; defaultWageKrw: number }[]) {}

  addAttendance(phone: object, id: string, projectId: string, clockInAt: string): void {
    this.creators.set(id, phone);
    const typedTimes = this.createField(null);
    this.attendances.set(id, { projectId, clockInAt, clockOutTaps: [], typedTimes });
    this.attendanceDays.set(id, [this.getDay({ projectId, date: getSeoulDate(clockInAt) })]);
  }

  typeTimes(phone: object, id: string, times: { clockInAt: string; clockOutAt: string }): void {
    this.attendances.get(id)?.typedTimes.writeValue(phone, times);
    const days = this.attendanceDays.get(id);
    days.push(this.getDay({ projectId: days[0].projectId, date: getSeoulDate(times.clockInAt) }));
    if (new Set(days).size === 1) return;
    // An attendance that changes its date can leave a day empty.
    for (const day of days) day.wageKrw.writeValue(phone, null);
    // A phone that is ended between storing its two months lacks it until the next pull.
    this.creators.delete(id);
  }

  deleteAttendance(phone: object, id: string): void {
    this.attendances.delete(id);
    for (const day of this.attendanceDays.get(id)) day.wageKrw.writeValue(phone, null);
  }

  addAmount(phone: object, resource: 'expenses' | 'payments', record): void {
    const { id, amountKrw, memo, ...fixedFields } = record;
    this.creators.set(id, phone);
    this[resource].set(id, {
      fixedFields,
      amountKrw: this.createField(amountKrw),
      memo: this.createField(memo),
    });
  }

  /** Returns the ids of the undeleted records that `phone` created. */
  listCreatedIds(phone: object): string[] {
    const ids = [...this.attendances.keys(), ...this.expenses.keys(), ...this.payments.keys()];
    return ids.filter((id) => this.creators.get(id) === phone);
  }

  getDay({ projectId, date }: DayKey): DayModel {
    const key = `${projectId}:${date}`;
    const day = this.days.get(key) ?? {
      projectId,
      date,
      typedUnits: this.createField(null),
      wageKrw: this.createField(this.projects.find(({ id }) => id === projectId).defaultWageKrw),
      notes: this.createField(''),
    };
    this.days.set(key, day);
    return day;
  }

  /** Call when the server has committed every write of `phone`. */
  markCommitted(phone: object): void {
    for (const field of this.fields) field.markCommitted(phone);
  }

  private createField<Value>(initialValue: Value): Field<Value> {
    const field = new Field(initialValue);
    this.fields.push(field);
    return field;
  }
}
