import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { Box } from '../ui/Box';
import { Chip } from '../ui/Chip';

interface Props {
  label: string;
  payerName: string | undefined;
  isPayer: boolean;
  onChange: (isPayer: boolean) => void;
}

/** Whose money it is, on an order that has a payer. */
export function SideChoice({ label, payerName, isPayer, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Box role="group" aria-label={label} className="flex-row flex-wrap justify-center gap-2">
      <Chip
        icon="person"
        label={t('payers.theCustomer')}
        selected={!isPayer}
        onPress={() => onChange(false)}
      />
      <Chip
        icon="umbrella"
        label={payerName ?? t('payers.thePayer')}
        selected={isPayer}
        onPress={() => onChange(true)}
      />
    </Box>
  );
}
