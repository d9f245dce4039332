import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { undoFillDays, type FilledDay } from '@/store/calendar/calendarThunks';

interface UndoFillButtonProps {
  filledDays: FilledDay[];
  onUndone: () => void;
}

export function UndoFillButton({ filledDays, onUndone }: UndoFillButtonProps) {
  const { t } = useTranslation('calendar');
  const dispatch = useAppDispatch();
  const [undoFill] = useAction(async () => {
    await dispatch(undoFillDays(filledDays));
    onUndone();
  });

  return (
    <Button
      label={t('fill.undo', { count: filledDays.length })}
      icon="arrow-undo"
      variant="tinted"
      compact
      onPress={undoFill}
    />
  );
}
