import { DomainError } from '@harupum/domain/errors';

/** A missing record and one that is invisible to the caller get the same error. */
export function createNotFoundError(resourceName: string, id: string): DomainError {
  return new DomainError('not_found', `${resourceName} ${id} was not found`);
}
