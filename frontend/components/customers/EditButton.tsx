import type { ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import { useTranslation } from '../../context/wording';
import { useWide } from '../../hooks/useWide';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface Props {
  tone?: Tone;
  onPress: () => void;
}

/** Beside a person's name. On a phone it is the icon alone, which leaves the name the width. */
export function EditButton({ tone = 'blue', onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const common = { icon: 'pencil', label: t('common.edit'), tone, onPress } as const;
  return useWide() ? (
    <Button kind="outline" {...common} />
  ) : (
    <IconButton size={20} className="border border-gray-300" {...common} />
  );
}
