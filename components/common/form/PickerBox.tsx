import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { controlStyles } from '@/components/common/form/controlStyles';
import { SelectBox } from '@/components/common/form/SelectBox';
import { Sheet } from '@/components/common/Sheet';
import { colors, sizes, spacing } from '@/constants/theme';

export interface PickerOption {
  value: string;
  label: string;
}

interface PickerBoxProps {
  label: string;
  options: readonly PickerOption[];
  /** A value that no option has, such as '', displays the placeholder. */
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
  invalid?: boolean;
}

/** The system picker, not bound to a form: a dialog on Android, and a wheel in a sheet on iOS. */
export function PickerBox({
  label,
  options,
  value,
  onChange,
  placeholder,
  invalid = false,
}: PickerBoxProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(nextValue) => onChange(nextValue)}
      dropdownIconColor={colors.textSecondary}
      itemStyle={styles.wheelItem}
      style={isWheel ? undefined : [controlStyles.text, styles.dropdown]}
    >
      {!selectedOption && <Picker.Item value={value} label={placeholder ?? t('select')} />}
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (!isWheel)
    return <View style={[controlStyles.box, invalid && controlStyles.invalid]}>{picker}</View>;

  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <SelectBox
        label={label}
        valueText={selectedOption?.label ?? ''}
        placeholder={placeholder}
        icon="chevron-down"
        invalid={invalid}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        title={label}
        onClose={closeSheet}
        footer={<Button label={t('confirm')} onPress={closeSheet} />}
      >
        {picker}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    marginHorizontal: spacing.md,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
  wheelItem: { color: colors.text },
});
