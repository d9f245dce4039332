import { WORK_UNIT_OPTIONS } from '@harupum/domain/workUnits';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/common/ChipGroup';
import { formatUnits } from '@/utils/format';

interface WorkUnitsChipsProps {
  /** Null selects no chip. */
  value: number | null;
  onChange: (workUnits: number) => void;
}

export function WorkUnitsChips({ value, onChange }: WorkUnitsChipsProps) {
  const { t } = useTranslation('journal');
  const options = WORK_UNIT_OPTIONS.map((workUnits) => ({
    value: workUnits,
    label: workUnits === 0 ? t('dayOff') : formatUnits(workUnits),
  }));

  return <ChipGroup label={t('workUnits')} options={options} value={value} onChange={onChange} />;
}
