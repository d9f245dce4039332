export type DateTimePickerMode = 'date' | 'time';

/** The picker presents its own dialog for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: DateTimePickerMode;
  /** YYYY-MM-DD in `date` mode, HH:mm in `time` mode. */
  value: string;
  /** The last selectable date (YYYY-MM-DD) in `date` mode. */
  maximumDate?: string;
  language: 'ko' | 'en';
  labels: { title: string; confirm: string; cancel: string };
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
