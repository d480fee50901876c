import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { InkTone } from '../../constants/theme';
import { Box } from '../ui/Box';
import { Text } from '../ui/Text';
import { Note } from './Note';

export interface Cell {
  heading: string;
  text: string;
  tone?: InkTone;
  /** The least that its column needs. */
  width?: number;
}

interface Props {
  name: string;
  detail?: string;
  cells: Cell[];
  /** Too narrow for columns: the figures go under the name, each with its heading. */
  stacked: boolean;
  kind?: 'headings' | 'total';
  onPress?: () => void;
  /** `null` keeps its place free, in a row that has none. */
  action?: ReactNode;
}

export const ACTION_WIDTH = 144;

const KINDS = {
  headings: 'border-gray-300',
  total: 'min-h-11 border-gray-300 bg-gray-50',
  figures: 'min-h-11 border-gray-200 active:bg-gray-100',
};

export function TableRow({
  name,
  detail,
  cells,
  stacked,
  kind,
  onPress,
  action,
}: Props): ReactElement {
  const headings = kind === 'headings';
  const role = headings ? 'columnheader' : 'cell';
  const look = headings
    ? ({ variant: 'caption', tone: 'muted' } as const)
    : ({ variant: 'small' } as const);
  const Frame = onPress ? Pressable : View;
  return (
    <Frame
      role="row"
      {...(onPress && { onPress, accessible: !action })}
      className={`flex-row items-center border-b p-2 ${stacked ? 'flex-wrap gap-y-1' : ''} ${KINDS[kind ?? 'figures']}`}
    >
      <Box
        role={headings ? role : 'rowheader'}
        className={stacked ? `w-full ${action ? 'pb-2 pr-32' : ''}` : 'grow-[4] basis-24 pr-2'}
      >
        <Text tone={onPress && 'blue'} {...look} weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        {detail ? <Note>{detail}</Note> : null}
      </Box>
      {cells.map(({ heading, text, tone, width }) => {
        const figure = { tone, ...look, weight: kind && ('semibold' as const), figure: !headings };
        if (stacked) {
          return text === '' ? null : (
            <Box key={heading} role={role} className="min-w-[33%] pr-2">
              <Note>{heading}</Note>
              <Text {...figure}>{text}</Text>
            </Box>
          );
        }
        return (
          <Text
            key={heading}
            role={role}
            {...figure}
            style={{ flexBasis: width, flexGrow: 1, textAlign: 'right' }}
          >
            {text}
          </Text>
        );
      })}
      {action === undefined ? null : (
        <Box
          role="cell"
          className={stacked ? 'absolute -right-2 -top-1 items-end' : '-my-2 items-end'}
          style={{ width: ACTION_WIDTH }}
        >
          {action}
        </Box>
      )}
    </Frame>
  );
}
