import { FormikProvider, type FormikContextType } from 'formik';
import { useState, type ReactNode } from 'react';

import { DiscardChangesSheet } from '@/components/common/form/DiscardChangesSheet';
import { SubmitButton } from '@/components/common/form/SubmitButton';
import { Sheet } from '@/components/common/Sheet';

interface FormSheetProps<Values> {
  form: FormikContextType<Values>;
  title: string;
  submitLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, which asks before it discards edits. Mount it only while it is open. */
export function FormSheet<Values>({
  form,
  title,
  submitLabel,
  onClose,
  children,
}: FormSheetProps<Values>) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (form.dirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <FormikProvider value={form}>
      <Sheet title={title} onClose={requestClose} footer={<SubmitButton label={submitLabel} />}>
        {children}
        <DiscardChangesSheet
          visible={isConfirmingDiscard}
          onDiscard={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      </Sheet>
    </FormikProvider>
  );
}
