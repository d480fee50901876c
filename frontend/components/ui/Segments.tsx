import type { ReactElement } from 'react';
import { tones, type Tone } from '../../constants/theme';
import { Box, Tappable } from './Box';
import { Text } from './Text';

interface Props<Value> {
  options: readonly { value: Value; label: string; count?: number | string }[];
  value: Value;
  onChange: (value: Value) => void;
  tone?: Tone;
}

export function Segments<Value extends string>({
  options,
  value,
  onChange,
  tone = 'blue',
}: Props<Value>): ReactElement {
  return (
    <Box role="tablist" className="flex-row border-b border-gray-200 bg-white">
      {options.map((option) => {
        const active = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={active}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-auto flex-row flex-wrap content-center items-center justify-center gap-x-1.5 border-b-[3px] px-1 active:bg-gray-100"
            style={{ borderBottomColor: active ? tones[tone].strong : 'transparent' }}
          >
            <Text
              variant="small"
              weight={active ? 'bold' : 'regular'}
              tone={active ? tone : 'muted'}
              className="text-center"
              maxFontSizeMultiplier={1.2}
            >
              {option.label}
            </Text>
            {option.count !== undefined && (
              <Box
                className="rounded-2xl px-1.5 py-0.5"
                style={{ backgroundColor: tones[active ? tone : 'gray'].soft }}
              >
                <Text variant="caption" weight="semibold" tone={active ? tone : 'gray'} figure>
                  {option.count}
                </Text>
              </Box>
            )}
          </Tappable>
        );
      })}
    </Box>
  );
}
