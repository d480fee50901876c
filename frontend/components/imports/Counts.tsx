import type { ImportResult } from '@optical-shop/domain/imports';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { Box } from '../ui/Box';
import { FigureTile } from '../ui/FigureTile';

interface Props {
  result: ImportResult;
  isDone: boolean;
}

export function Counts({ result, isDone }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Box className="flex-row flex-wrap gap-3">
      <FigureTile
        icon="add-circle"
        tone="emerald"
        label={t(isDone ? 'imports.created' : 'imports.toCreate')}
        value={result.created}
      />
      {result.updated > 0 && (
        <FigureTile
          icon="create"
          tone="blue"
          label={t(isDone ? 'imports.updated' : 'imports.toUpdate')}
          value={result.updated}
        />
      )}
      <FigureTile
        icon="play-skip-forward"
        tone="gray"
        label={t('imports.skipped')}
        value={result.skipped}
      />
      <FigureTile
        icon="alert-circle"
        tone={result.failed > 0 ? 'red' : 'gray'}
        label={t('imports.errors')}
        value={result.failed}
      />
    </Box>
  );
}
