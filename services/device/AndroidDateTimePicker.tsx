import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  createNativePickerOptions,
  formatSelection,
  type DateTimePickerProps,
} from './dateTimePicker';

/** The system dialog has no title, and takes its month and weekday names from the app's locale. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  // Fixed at mount: opening the dialog again would reset the user's selection.
  const [options] = useState(() => ({
    ...createNativePickerOptions(props),
    positiveButton: { label: props.labels.confirm },
    negativeButton: { label: props.labels.cancel },
  }));
  const confirmSelection = useEffectEvent((selection: Date) =>
    props.onConfirm(formatSelection(selection, props)),
  );
  const cancelSelection = useEffectEvent(() => props.onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...options,
      display: options.mode === 'time' ? 'spinner' : 'default',
      is24Hour: true,
      onValueChange: (_event, selection) => confirmSelection(selection),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss(options.mode);
  }, [options]);

  return null;
}
