import { getPeriod } from '@harupum/domain/time';
import { union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FigureRow } from '@/components/common/FigureRow';
import { FieldFrame } from '@/components/common/form/FieldFrame';
import { PeriodSwitcher } from '@/components/common/PeriodSwitcher';
import { Sheet } from '@/components/common/Sheet';
import { useTotalsFigures } from '@/components/journal/useTotalsFigures';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDisplayLanguage } from '@/hooks/useDisplayLanguage';
import { useToday } from '@/hooks/useNow';
import { CSV_KINDS, shareCareerCsv, type CsvKind } from '@/store/career/careerCsv';
import {
  ALL_PERIODS,
  getYear,
  selectCareer,
  selectCareerYears,
} from '@/store/career/careerSelectors';
import { selectIsHistoryLoaded } from '@/store/sync/syncSelectors';

const RANGES = ['month', 'year', 'all'] as const;
type Range = (typeof RANGES)[number];

interface ExportSheetProps {
  initialKind?: CsvKind;
  /** The month to preselect. Omit to preselect everything. */
  initialPeriod?: string;
  onClose: () => void;
}

export function ExportSheet({ initialKind = 'entries', initialPeriod, onClose }: ExportSheetProps) {
  const { t } = useTranslation(['career', 'expenses']);
  const dispatch = useAppDispatch();
  const language = useDisplayLanguage();
  const currentPeriod = getPeriod(useToday());
  const years = useAppSelector(selectCareerYears);
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const [kind, setKind] = useState(initialKind);
  const [range, setRange] = useState<Range>(initialPeriod ? 'month' : 'all');
  const [period, setPeriod] = useState(initialPeriod ?? currentPeriod);
  const [year, setYear] = useState(getYear(period));

  const periodPrefix = { month: period, year, all: ALL_PERIODS }[range];
  const career = useAppSelector((state) => selectCareer(state, periodPrefix));
  const figures = useTotalsFigures(career.totals);
  const hasEntries = career.months.length > 0;
  // The sheet stays open. On iOS, sharing can resolve while the share sheet is still presented,
  // and a modal that is unmounted under it is never dismissed.
  const [shareCsv, isSharing] = useAction(() =>
    dispatch(shareCareerCsv({ kind, periodPrefix, language, t })),
  );

  return (
    <Sheet
      title={t('export.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('export.share')}
          icon="share-outline"
          disabled={!hasEntries}
          loading={isSharing || !isHistoryLoaded}
          onPress={shareCsv}
        />
      }
    >
      <FieldFrame label={t('export.kind')} hint={t(`export.hints.${kind}`)}>
        <ChipGroup
          label={t('export.kind')}
          options={CSV_KINDS.map((value) => ({ value, label: t(`export.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </FieldFrame>
      <FieldFrame label={t('range')}>
        <ChipGroup
          label={t('range')}
          options={RANGES.map((value) => ({ value, label: t(`ranges.${value}`) }))}
          value={range}
          onChange={setRange}
        />
        {range === 'month' && (
          <PeriodSwitcher period={period} maximumPeriod={currentPeriod} onChange={setPeriod} />
        )}
        {range === 'year' && (
          <ChipGroup
            label={t('ranges.year')}
            options={union([getYear(currentPeriod)], years).map((value) => ({
              value,
              label: t('year', { year: value }),
            }))}
            value={year}
            onChange={setYear}
          />
        )}
      </FieldFrame>
      {hasEntries ? (
        <FigureRow figures={figures} />
      ) : (
        <AppText tone="secondary">{t('export.noEntries')}</AppText>
      )}
    </Sheet>
  );
}
