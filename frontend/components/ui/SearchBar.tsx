import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { inkOf } from '../../constants/theme';
import { useTranslation } from '../../context/wording';
import { Box } from './Box';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onKeyPress' | 'placeholder'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: (text: string) => void;
  onBlur?: () => void;
  onFilter?: () => void;
  filtered?: boolean;
  trailing?: ReactNode;
  className?: string;
  ref?: Ref<TextInput>;
}

export function SearchBar({
  label,
  value,
  onChange,
  onSubmit,
  onBlur,
  onFilter,
  filtered,
  trailing,
  className = '',
  ...input
}: Props): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <Box className={`flex-row items-center gap-2 ${className}`}>
      <Box
        className={`min-h-12 flex-1 flex-row items-center gap-2 rounded-lg border-2 pl-3 ${focused ? 'border-blue-600 bg-white' : 'border-gray-200 bg-gray-100'}`}
      >
        <Icon name="search" />
        <Input
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={inkOf('muted')}
          value={value}
          onChangeText={onChange}
          maxLength={100}
          onSubmit={onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          enterKeyHint="search"
          blurOnSubmit={false}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          className="min-h-11 min-w-0 flex-1 font-regular text-[16px] text-gray-800"
          {...input}
        />
        {value !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )}
      </Box>
      {trailing}
      {onFilter && (
        <IconButton
          icon="options"
          label={t('common.filters')}
          tone={filtered ? 'blue' : 'muted'}
          onPress={onFilter}
          className={`h-12 w-12 border ${filtered ? 'border-blue-600 bg-blue-100' : 'border-gray-300 bg-white'}`}
        />
      )}
    </Box>
  );
}
