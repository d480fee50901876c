import { MAX_PIECES, type Pieces } from '@optical-shop/domain/till';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Box } from '../ui/Box';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';

interface Props {
  pieces: readonly Pieces[];
  onChange: (pieces: Pieces[]) => void;
}

export function PieceCounts({ pieces, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  return (
    <Box className="flex-row flex-wrap justify-between gap-2">
      {pieces.map(({ value, count }) => (
        <Box key={value} className="gap-0.5">
          <Text variant="small" weight="semibold" figure>
            {money(value)}
          </Text>
          <Stepper
            hideLabel
            label={t('till.piecesOf', { value: money(value) })}
            min={0}
            max={MAX_PIECES}
            value={count}
            onChange={(next) =>
              onChange(
                pieces.map((piece) => (piece.value === value ? { value, count: next } : piece)),
              )
            }
          />
        </Box>
      ))}
    </Box>
  );
}
