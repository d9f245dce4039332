import { DomainError, isErrorCode, type ErrorBody } from '@harupum/domain/errors';
import { useTranslation } from 'react-i18next';

import { ApiError, ConnectionError } from '@/services/apiErrors';
import { StorageError } from '@/store/storage/JsonStorage';

/** Returns a function that translates an API error body. An unknown code keeps the server's text. */
export function useErrorBodyMessage(): (body: ErrorBody) => string {
  const { t } = useTranslation('errors');
  return ({ code, message }) => (isErrorCode(code) ? t(code) : message);
}

/** Returns a function that converts any thrown value to text for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  const getErrorBodyMessage = useErrorBodyMessage();

  return (error) => {
    if (error instanceof ApiError) return getErrorBodyMessage(error.body);
    if (error instanceof DomainError) return getErrorBodyMessage(error);
    if (error instanceof ConnectionError) return t('offline');
    if (error instanceof StorageError) return t('storage');
    return t('unexpected');
  };
}
