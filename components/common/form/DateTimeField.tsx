import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame, type FieldProps } from '@/components/common/form/FieldFrame';
import { SelectBox } from '@/components/common/form/SelectBox';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useDisplayLanguage } from '@/hooks/useDisplayLanguage';
import { useFormField } from '@/hooks/useFormField';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  placeholder?: string;
  maximumDate?: string;
  formatValue: (value: string) => string;
  /** Returns the value at which the picker of an empty field opens. */
  getDefaultValue: () => string;
}

/** The shared implementation of `DateField` and `TimeField`. */
export function DateTimeField({
  name,
  mode,
  placeholder,
  maximumDate,
  formatValue,
  getDefaultValue,
  ...labelProps
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const language = useDisplayLanguage();
  const { DateTimePicker } = useDeviceServices();
  const { value, error, setValue, markTouched } = useFormField<string>(name);
  // Null while the picker is closed.
  const [pickerValue, setPickerValue] = useState<string | null>(null);

  function confirmValue(nextValue: string): void {
    setPickerValue(null);
    setValue(nextValue);
    markTouched();
  }

  return (
    <FieldFrame {...labelProps} error={error}>
      <SelectBox
        label={labelProps.label}
        valueText={value ? formatValue(value) : ''}
        placeholder={placeholder}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        invalid={error !== undefined}
        onPress={() => setPickerValue(value || getDefaultValue())}
        onClear={labelProps.optional ? () => setValue('') : undefined}
      />
      {pickerValue !== null && (
        <DateTimePicker
          mode={mode}
          value={pickerValue}
          maximumDate={maximumDate}
          language={language}
          labels={{ title: labelProps.label, confirm: t('confirm'), cancel: t('cancel') }}
          onConfirm={confirmValue}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </FieldFrame>
  );
}
