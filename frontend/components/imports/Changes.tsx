import type { ImportResult } from '@optical-shop/domain/imports';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { fieldName } from './field-names';
import { RowRemarks } from './RowRemarks';
import { useShownValue } from './useShownValue';

/** The old and the new value of all that changes in records that are already there. */
export function Changes({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const shown = useShownValue();
  return (
    <RowRemarks
      title={t('imports.changes')}
      unlisted={result.change_count - result.changes.length}
      remarks={result.changes.map(({ row, name, field, from, to }) => ({
        row,
        column: name,
        message: `${fieldName(t, field)}: ${shown(field, from)} → ${shown(field, to)}`,
      }))}
    />
  );
}
