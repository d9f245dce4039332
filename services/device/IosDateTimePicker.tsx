import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';

import {
  createNativePickerOptions,
  formatSelection,
  type DateTimePickerProps,
} from './dateTimePicker';
import { PickerModal } from './PickerModal';

export function IosDateTimePicker(props: DateTimePickerProps) {
  const { language, labels, onConfirm, onCancel } = props;
  const options = createNativePickerOptions(props);
  const [selection, setSelection] = useState(options.value);

  return (
    <PickerModal
      labels={labels}
      onConfirm={() => onConfirm(formatSelection(selection, props))}
      onCancel={onCancel}
    >
      <DateTimePicker
        {...options}
        value={selection}
        display="spinner"
        locale={language}
        themeVariant="light"
        onValueChange={(_event, date) => setSelection(date)}
      />
    </PickerModal>
  );
}
