import { isEqual } from 'es-toolkit';
import { usePreventRemove } from 'expo-router';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { DiscardChangesSheet } from '@/components/common/form/DiscardChangesSheet';

interface DiscardChangesGuardProps {
  /** Set while the edits are saved without a submit, such as by an autosave. */
  disabled?: boolean;
  /** Replaces the comparison with the form's initial and submitted values. */
  hasChanges?: boolean;
  onDiscard?: () => void;
}

/** Asks before the user leaves a screen whose `useSchemaForm` has unsubmitted edits. */
export function DiscardChangesGuard({
  disabled = false,
  hasChanges,
  onDiscard,
}: DiscardChangesGuardProps) {
  const form = useFormikContext();
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const hasUnsavedChanges =
    hasChanges ?? (form.dirty && !form.isSubmitting && !isEqual(form.values, form.status));

  usePreventRemove(hasUnsavedChanges && !isDiscarded && !disabled, ({ repeat }) => {
    Keyboard.dismiss();
    setBlockedNavigation({ repeat });
  });

  function discardChanges(): void {
    onDiscard?.();
    setIsDiscarded(true);
    setBlockedNavigation(null);
    blockedNavigation?.repeat();
  }

  return (
    <DiscardChangesSheet
      visible={blockedNavigation !== null}
      onDiscard={discardChanges}
      onClose={() => setBlockedNavigation(null)}
    />
  );
}
