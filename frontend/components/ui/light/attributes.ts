import type { HTMLAttributes } from 'react';
import type { ViewProps } from 'react-native';

const SAME_IN_HTML = /^(aria-|children$|role$|tabIndex$)/;
const ONLY_ON_DEVICES = /^(accessible|accessibilityState|collapsable)$/;
const SAME_IN_CSS =
  /Color$|^(width|minWidth|height|(padding|margin|border)(Top|Bottom|Left|Right)(Width)?)$/;

/** A view's props as an element takes them, or undefined if one of them needs react-native-web. */
export function attributesOf(
  { className = '', style, testID, ...others }: ViewProps,
  kind: string,
): HTMLAttributes<HTMLElement> | undefined {
  if (style && !Object.keys(style).every((name) => SAME_IN_CSS.test(name))) return undefined;
  const attributes: Record<string, unknown> = {
    className: `${kind} ${className}`,
    style: style || undefined,
    'data-testid': testID,
  };
  for (const [name, value] of Object.entries(others)) {
    if (SAME_IN_HTML.test(name)) attributes[name] = value;
    else if (!ONLY_ON_DEVICES.test(name)) return undefined;
  }
  return attributes;
}
