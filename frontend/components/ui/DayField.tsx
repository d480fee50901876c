import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import DatePicker from 'react-native-date-picker';
import { useTranslation } from '../../context/wording';
import { useLanguage } from '../../hooks/useLanguage';
import { useShopFormat } from '../../hooks/useShopFormat';
import { calendarLocale } from '../../services/language';
import { Button } from './Button';
import type { DayFieldProps } from './day-field-props';
import { Dialog } from './Dialog';
import { FieldButton } from './FieldButton';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';

// The wheel works on the device's clock. Noon exists on every day, even when the clocks change.
function noonOf(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

function dayOf(date: Date): string {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);
}

export function DayField({
  value,
  onChange,
  min,
  max,
  clearable,
  ...field
}: DayFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useShopFormat();
  const [turnedTo, setTurnedTo] = useState<string>();
  const close = (): void => setTurnedTo(undefined);
  const { label } = field;

  function pick(day: string): void {
    onChange(day);
    close();
  }

  return (
    <FieldFrame {...field}>
      <FieldButton
        label={label}
        text={value ? format.day(value) : t('common.chooseDay')}
        icon="calendar-outline"
        onPress={() => setTurnedTo(value || format.today())}
      />
      {clearable && Boolean(value) && (
        <IconButton
          icon="close-circle"
          size={20}
          label={t('common.clear', { label })}
          onPress={() => onChange(null)}
        />
      )}
      {turnedTo !== undefined && (
        <Dialog
          title={label}
          onClose={close}
          scroll={false}
          footer={<Button label={t('common.done')} onPress={() => pick(turnedTo)} />}
        >
          <View className="items-center p-4">
            <DatePicker
              mode="date"
              theme="light"
              locale={calendarLocale(language)}
              date={noonOf(turnedTo)}
              minimumDate={min ? noonOf(min) : undefined}
              maximumDate={max ? noonOf(max) : undefined}
              onDateChange={(date) => setTurnedTo(dayOf(date))}
            />
          </View>
        </Dialog>
      )}
    </FieldFrame>
  );
}
