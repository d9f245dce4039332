import { useRef } from 'react';

import type { DateTimePickerProps } from '@/services/device/dateTimePicker';
import { PickerModal } from '@/services/device/PickerModal';

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, maximumDate, labels, onConfirm, onCancel } = props;
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValue(): void {
    if (inputRef.current?.reportValidity()) onConfirm(inputRef.current.value);
  }

  return (
    <PickerModal labels={labels} onConfirm={confirmValue} onCancel={onCancel}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={labels.title}
        defaultValue={value}
        max={mode === 'date' ? maximumDate : undefined}
        required
        style={{ fontSize: 24, padding: 12 }}
      />
    </PickerModal>
  );
}
