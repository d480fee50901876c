import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { Tappable } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  onPress?: () => void;
  selected?: boolean;
  disabled?: boolean;
  icon?: IconName;
  /** Makes it an active filter, which a tap removes. */
  onRemove?: () => void;
}

export function Chip({ label, onPress, selected, disabled, icon, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const lit = selected || onRemove !== undefined;
  const tone = lit ? 'blue' : 'gray';
  return (
    <Tappable
      role="button"
      aria-label={onRemove ? t('common.remove', { label }) : label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={() => (onRemove ?? onPress)?.()}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-2xl border px-3 active:opacity-70 ${lit ? 'border-blue-600 bg-blue-100' : 'border-gray-300 bg-white'} ${disabled ? 'opacity-50' : 'opacity-100'}`}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="small" weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
      {onRemove && <Icon name="close" size={16} tone={tone} />}
    </Tappable>
  );
}
