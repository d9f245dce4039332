import { ChipGroup, type ChipOption } from '@/components/common/ChipGroup';
import { Sheet } from '@/components/common/Sheet';

interface FilterSheetProps<Value> {
  title: string;
  /** The label of the first option, whose value is ''. */
  allLabel: string;
  options: ChipOption<Value>[];
  value: Value | '' | null;
  onChange: (value: Value | '') => void;
  onClose: () => void;
}

export function FilterSheet<Value>({
  title,
  allLabel,
  options,
  value,
  onChange,
  onClose,
}: FilterSheetProps<Value>) {
  function selectValue(nextValue: Value | ''): void {
    onChange(nextValue);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ChipGroup<Value | ''>
        label={title}
        options={[{ value: '', label: allLabel }, ...options]}
        value={value}
        onChange={selectValue}
      />
    </Sheet>
  );
}
