import type { BackupFailure } from '@optical-shop/domain/backups';
import { refusalForFailure } from '../http/database-failures';
import { OperatorError } from '../installation/operator-error';

/** Why no backup was made: the message is for the operator, and the kind for the owner. */
export class BackupError extends OperatorError {
  constructor(
    readonly kind: BackupFailure,
    message: string,
  ) {
    super(message);
  }
}

export function kindOf(error: Error): BackupFailure {
  if (error instanceof BackupError) return error.kind;
  return refusalForFailure(error)?.code === 'disk_full' ? 'disk_full' : 'other';
}
