import type { ReactElement, ReactNode } from 'react';
import { tones, type Tone } from '../../constants/theme';
import { useFontScale } from '../../hooks/useWide';
import { Box, Tappable } from './Box';
import { Text } from './Text';

interface Props {
  children?: ReactNode;
  title?: string;
  /** Sits at the right of the title. */
  action?: ReactNode;
  onPress?: () => void;
  selected?: boolean;
  /** Less padding, for a row of a long list. */
  dense?: boolean;
  edge?: Tone;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

function TitleRow({ title, action }: Pick<Props, 'title' | 'action'>): ReactElement {
  const wrap = useFontScale() > 1 ? 'flex-wrap' : '';
  return (
    <Box className={`flex-row items-center justify-between gap-x-3 ${wrap}`}>
      <Text variant="row" heading className="shrink">
        {title}
      </Text>
      {action}
    </Box>
  );
}

export function Card({
  children,
  title,
  action,
  onPress,
  selected,
  dense,
  edge,
  accessibilityLabel,
  className = '',
  testID,
}: Props): ReactElement {
  const colours = selected ? 'border-blue-600 bg-blue-50' : 'border-gray-200 bg-white';
  const frame = `rounded-xl border ${dense ? 'px-3 py-2' : 'p-4'} shadow-sm ${/\bgap-/.test(className) ? '' : 'gap-2'} ${colours} ${className}`;
  const style = edge && { borderLeftWidth: 4, borderLeftColor: tones[edge].strong };
  const content = (
    <>
      {title !== undefined && <TitleRow title={title} action={action} />}
      {children}
    </>
  );
  if (!onPress)
    return (
      <Box className={frame} style={style} testID={testID}>
        {content}
      </Box>
    );
  return (
    <Tappable
      role="button"
      aria-label={accessibilityLabel}
      aria-current={selected}
      onPress={() => onPress()}
      className={`${frame} active:bg-gray-100`}
      style={style}
      testID={testID}
    >
      {content}
    </Tappable>
  );
}
