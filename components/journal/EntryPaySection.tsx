import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { FieldFrame } from '@/components/common/form/FieldFrame';
import { MoneyField } from '@/components/common/form/MoneyField';
import { WorkUnitsChips } from '@/components/journal/WorkUnitsChips';
import { useFormField } from '@/hooks/useFormField';
import { formatUnits } from '@/utils/format';

interface EntryPaySectionProps {
  workUnits: number | null;
  suggestedWorkUnits: number | null;
}

export function EntryPaySection({ workUnits, suggestedWorkUnits }: EntryPaySectionProps) {
  const { t } = useTranslation('journal');
  const { value: chosenWorkUnits, setValue } = useFormField<number | null>('workUnits');

  function getUnitsHint(): string {
    if (suggestedWorkUnits === null) return t('entry.unitsHint');
    if (chosenWorkUnits === null) return t('entry.unitsFollowTimes');
    return t('entry.unitsSuggestion', { units: formatUnits(suggestedWorkUnits) });
  }

  return (
    <Card gap="lg">
      <FieldFrame label={t('workUnits')} hint={getUnitsHint()}>
        <WorkUnitsChips value={workUnits} onChange={setValue} />
      </FieldFrame>
      <MoneyField name="wageKrw" label={t('entry.wage')} hint={t('entry.wageHint')} />
    </Card>
  );
}
