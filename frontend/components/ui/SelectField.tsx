import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { fonts, inkOf } from '../../constants/theme';
import { useTranslation } from '../../context/wording';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FieldButton } from './FieldButton';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface SelectProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  disabled?: boolean;
}

interface Props<Value> extends SelectProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

// Classes do not reach the picker on devices.
const DROP_DOWN = {
  flex: 1,
  minWidth: 0,
  minHeight: 44,
  paddingHorizontal: 8,
  borderWidth: 0,
  backgroundColor: 'transparent',
  color: inkOf(),
  fontFamily: fonts.regular,
  fontSize: 16,
};

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [active, setActive] = useState(false);
  const chosen = options.find((option) => option.value === (value ?? ''));
  // On iOS the picker is a wheel, too tall for a form, so it opens in a dialog.
  const isWheel = Platform.OS === 'ios';
  const close = (): void => setActive(false);

  const picker = (
    <Picker<string>
      accessibilityLabel={field.label}
      enabled={!disabled}
      selectedValue={chosen?.value ?? ''}
      onValueChange={(next) => onChange(next as Value)}
      onFocus={() => setActive(true)}
      onBlur={close}
      style={isWheel ? undefined : DROP_DOWN}
    >
      {!chosen && <Picker.Item value="" label="" />}
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
  return (
    <FieldFrame {...field} focused={active}>
      {isWheel ? (
        <FieldButton
          label={field.label}
          text={chosen?.label ?? ''}
          icon="chevron-down"
          disabled={disabled}
          onPress={() => setActive(true)}
        />
      ) : (
        picker
      )}
      {isWheel && active && (
        <Dialog
          title={field.label}
          onClose={close}
          scroll={false}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          {picker}
        </Dialog>
      )}
    </FieldFrame>
  );
}
