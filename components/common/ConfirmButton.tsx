import { useState, type ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/common/Button';
import { ConfirmSheet, type Confirmation } from '@/components/common/ConfirmSheet';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress' | 'loading'> {
  confirmation: Confirmation;
  onConfirm: () => Promise<unknown>;
  /** Rendered in the sheet, under the message. */
  children?: ReactNode;
}

/** Displays `confirmation` in a `ConfirmSheet` before it calls `onConfirm`. */
export function ConfirmButton({
  confirmation,
  onConfirm,
  children,
  ...buttonProps
}: ConfirmButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button {...buttonProps} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        {...confirmation}
        visible={isConfirming}
        onConfirm={onConfirm}
        onClose={() => setIsConfirming(false)}
      >
        {children}
      </ConfirmSheet>
    </>
  );
}
