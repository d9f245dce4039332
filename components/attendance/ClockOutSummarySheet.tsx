import { MS_PER_SECOND } from '@harupum/domain/time';
import { calculateWorkedMs, suggestDayWorkUnits } from '@harupum/domain/workUnits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Column';
import { Sheet } from '@/components/common/Sheet';
import { SummaryCard } from '@/components/common/SummaryCard';
import { WorkUnitsChips } from '@/components/journal/WorkUnitsChips';
import { useTimeSource } from '@/contexts/TimeSourceContext';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import type { DayKey } from '@/store/journal/dayRecords';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { saveWorkUnits } from '@/store/journal/journalThunks';

// The chips appear where the clock button was, so a double tap would change the day's pay.
const CHIP_INPUT_DELAY_MS = MS_PER_SECOND;

interface ClockOutSummarySheetProps {
  dayKey: DayKey;
  onClose: () => void;
}

export function ClockOutSummarySheet({ dayKey, onClose }: ClockOutSummarySheetProps) {
  const { t } = useTranslation(['home', 'journal']);
  const { formatDate, formatDuration, formatMoney, formatUnits } = useFormat();
  const dispatch = useAppDispatch();
  const { entry, attendances } = useAppSelector((state) =>
    selectDayRecords(state, dayKey.projectId, dayKey.date),
  );
  const timeSource = useTimeSource();
  const [openedAtMs] = useState(() => timeSource.now().getTime());
  const [changeUnits] = useAction(async (workUnits: number) => {
    if (timeSource.now().getTime() - openedAtMs < CHIP_INPUT_DELAY_MS) return;
    await dispatch(saveWorkUnits(dayKey, workUnits));
  });

  // `entry` is undefined after the server rejects the clock-out, which Home's banner reports.
  if (!entry) return null;
  const suggestedWorkUnits = suggestDayWorkUnits(attendances);

  return (
    <Sheet
      title={t('summary.title')}
      onClose={onClose}
      footer={<Button label={t('summary.done')} onPress={onClose} />}
    >
      <SummaryCard
        label={t('summary.pay', { date: formatDate(entry.date) })}
        value={formatMoney(entry.payKrw)}
        figures={[
          { label: t('summary.hours'), value: formatDuration(calculateWorkedMs(attendances)) },
          { label: t('summary.units'), value: formatUnits(entry.workUnits) },
        ]}
      />
      <Column gap="sm">
        <AppText variant="label">{t('summary.changeUnits')}</AppText>
        <WorkUnitsChips value={entry.workUnits} onChange={changeUnits} />
        {entry.workUnits !== suggestedWorkUnits && (
          <AppText variant="caption" tone="secondary">
            {t('journal:entry.unitsSuggestion', { units: formatUnits(suggestedWorkUnits) })}
          </AppText>
        )}
      </Column>
    </Sheet>
  );
}
