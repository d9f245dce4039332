import { useState } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';

import type { DateTimePickerProps } from '@/services/device/dateTimePicker';

/** Change the text of the input labelled `labels.title`, then press `labels.confirm`. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  const { mode, maximumDate, labels, onConfirm, onCancel } = props;
  const [value, setValue] = useState(props.value);
  const exceedsMaximum = mode === 'date' && maximumDate !== undefined && value > maximumDate;

  return (
    <View testID="date-time-picker" accessibilityViewIsModal>
      <TextInput accessibilityLabel={labels.title} value={value} onChangeText={setValue} />
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={labels.confirm}
        disabled={exceedsMaximum}
        onPress={() => onConfirm(value)}
      >
        <Text>{labels.confirm}</Text>
      </Pressable>
      <Pressable accessibilityRole="button" accessibilityLabel={labels.cancel} onPress={onCancel}>
        <Text>{labels.cancel}</Text>
      </Pressable>
    </View>
  );
}
