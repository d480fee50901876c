import type { CSSProperties, ReactElement } from 'react';
import { textVariants } from '../../constants/theme';
import type { TextProps } from './text-props';

// A browser keeps a box as wide as its longest word, where a device breaks the word. Only long
// words may give way, so that amounts and labels stay whole in a tight row.
const LONG_WORD = /\p{L}\S{13,40}\p{L}/u;

/** A bare element with classes from tailwind.config.js, since a screen has hundreds of them. */
export function Text(props: TextProps): ReactElement {
  'use no memo'; // Its props are new whenever it is drawn.
  const { variant = 'body', tone = 'plain', heading, numberOfLines: lines = 0, children } = props;
  const words = [children].flat().filter((child) => typeof child === 'string');
  const classes = [
    `text text-${variant} font-${props.weight ?? textVariants[variant].weight} text-ink-${tone}`,
    props.figure && 'tabular-nums',
    lines > 0 && (lines === 1 ? 'one-line' : 'few-lines'),
    LONG_WORD.test(words.join('')) && '[overflow-wrap:anywhere]',
    props.className,
  ];
  const style = (props.style || undefined) as CSSProperties | undefined;
  return (
    <span
      // Otherwise a browser moves an Arabic name to the right edge of its row.
      dir="ltr"
      role={heading ? 'heading' : props.role}
      aria-level={heading ? (props['aria-level'] ?? 2) : undefined}
      aria-label={props['aria-label']}
      aria-live={props['aria-live']}
      className={classes.filter(Boolean).join(' ')}
      style={lines > 1 ? { WebkitLineClamp: lines, ...style } : style}
    >
      {children}
    </span>
  );
}
