import type { JournalEntry } from '@harupum/domain/journalEntry';
import type { Project } from '@harupum/domain/project';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { WorkUnitsChips } from '@/components/journal/WorkUnitsChips';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { selectProjectWage } from '@/store/projects/projectSelectors';

interface UnitsSheetProps {
  title: string;
  projects: Project[];
  project: Project;
  /** The entry that a chip changes. Omit when a chip creates entries. */
  entry?: JournalEntry;
  onChangeProject: (project: Project) => void;
  onSelectUnits: (workUnits: number) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** The unit chips are in the footer, so they stay in reach however many projects there are. */
export function UnitsSheet({
  title,
  projects,
  project,
  entry,
  onChangeProject,
  onSelectUnits,
  onClose,
  children,
}: UnitsSheetProps) {
  const { t } = useTranslation(['calendar', 'journal']);
  const { formatMoney } = useFormat();
  const projectWageKrw = useAppSelector((state) => selectProjectWage(state, project));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Row justify="space-between" gap="xs" wrap>
            <AppText variant="label">{t('tapToSave')}</AppText>
            <AppText variant="caption" tone="secondary" tabular>
              {t('wage', { amount: formatMoney(entry?.wageKrw ?? projectWageKrw) })}
            </AppText>
          </Row>
          <WorkUnitsChips value={entry?.workUnits ?? null} onChange={onSelectUnits} />
        </>
      }
    >
      <Row wrap role="radiogroup" aria-label={t('journal:entry.project')}>
        {projects.map((option) => (
          <Chip
            key={option.id}
            label={option.name}
            selected={option.id === project.id}
            onPress={() => onChangeProject(option)}
          />
        ))}
      </Row>
      {children}
    </Sheet>
  );
}
