import { toast } from 'sonner-native';

import { useErrorMessage } from '@/hooks/useErrorMessage';

/** Returns a function that displays any thrown value in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();

  return (error) => void toast.error(getErrorMessage(error));
}
