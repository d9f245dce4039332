import type { Language } from '@harupum/domain/account';
import { createTimestamp, getWorkDate, getWorkTime } from '@harupum/domain/time';

/** The picker presents its own dialog for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD in `date` mode, HH:mm in `time` mode. */
  value: string;
  /** The last selectable date (YYYY-MM-DD). Ignored in `time` mode. */
  maximumDate?: string;
  language: Language;
  labels: { title: string; confirm: string; cancel: string };
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

type PickerInput = Pick<DateTimePickerProps, 'mode' | 'value' | 'maximumDate'>;

interface NativePickerOptions {
  mode: DateTimePickerProps['mode'];
  value: Date;
  maximumDate?: Date;
  timeZoneName: string;
}

const TIME_ZONE_NAME = 'Asia/Seoul';
// The native picker needs a whole timestamp. Noon stays on its date under Seoul's historic offsets.
const REFERENCE_TIME = '12:00';
const REFERENCE_DATE = '2020-01-01';

export function createNativePickerOptions({
  mode,
  value,
  maximumDate,
}: PickerInput): NativePickerOptions {
  const options = { mode, timeZoneName: TIME_ZONE_NAME };
  if (mode === 'time') {
    return { ...options, value: new Date(createTimestamp(REFERENCE_DATE, value)) };
  }
  return {
    ...options,
    value: new Date(createTimestamp(value, REFERENCE_TIME)),
    maximumDate: maximumDate ? new Date(createTimestamp(maximumDate, REFERENCE_TIME)) : undefined,
  };
}

/** Converts the native picker's `selection` to the format of the `value` prop. */
export function formatSelection(selection: Date, { mode, maximumDate }: PickerInput): string {
  if (mode === 'time') return getWorkTime(selection);
  const date = getWorkDate(selection);
  // iOS shows an initial value beyond maximumDate as maximumDate, without a change event.
  return maximumDate && date > maximumDate ? maximumDate : date;
}
