import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import { Box, Tappable } from './Box';
import { SearchBar } from './SearchBar';

interface Props<Option> {
  label: string;
  placeholder?: string;
  query: string;
  onQuery: (text: string) => void;
  options: readonly Option[];
  keyOf: (option: Option) => string;
  renderOption: (option: Option) => ReactNode;
  onPick: (option: Option) => void;
  /** Enter was pressed and there is nothing to pick. */
  onSubmit?: (text: string) => void;
  /** Text that Enter submits at once, as a scanner needs. Only the arrows pick an option for it. */
  isCode?: (text: string) => boolean;
  open?: boolean;
  /** The options answer an earlier text, so Enter waits for the right ones. */
  stale?: boolean;
  trailing?: ReactNode;
  footer?: ReactNode;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

const ARROWS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

/** A search with its results below. The arrows move through them and Enter picks one. */
export function SearchPicker<Option>({
  query,
  onQuery,
  options,
  keyOf,
  renderOption,
  onPick,
  onSubmit,
  isCode,
  open = query.trim() !== '',
  stale = false,
  footer,
  ...search
}: Props<Option>): ReactElement {
  const [cursor, setCursor] = useState({ query, index: 0 });
  const [awaited, setAwaited] = useState<string>();
  const shown = open ? options : [];
  // Suggestions for an empty search are picked on purpose only, never by a stray Enter.
  const first = query.trim() === '' || isCode?.(query) ? -1 : 0;
  const active = Math.min(
    cursor.query === query && cursor.index > 0 ? cursor.index - 1 : first,
    shown.length - 1,
  );

  function pickActive(): void {
    setAwaited(undefined);
    const option = shown[active];
    if (option !== undefined) onPick(option);
    else onSubmit?.(query);
  }

  const pickAwaited = useEffectEvent(() => {
    if (awaited === query) pickActive();
  });
  useEffect(() => {
    if (stale) return;
    const timer = setTimeout(pickAwaited);
    return () => clearTimeout(timer);
  }, [stale, awaited]);

  function moveCursor(event: TextInputKeyPressEvent): void {
    const step = ARROWS[event.nativeEvent.key];
    if (!step || shown.length === 0) return;
    event.preventDefault();
    setCursor({ query, index: ((Math.max(active + step, -1) + shown.length) % shown.length) + 1 });
  }

  function submit(text: string): void {
    const arrowed = text === query && active >= 0;
    if (isCode?.(text) && !arrowed) onSubmit?.(text);
    else if (stale || text !== query) setAwaited(text);
    else pickActive();
  }

  function retype(text: string): void {
    setAwaited(undefined);
    onQuery(text);
  }

  return (
    <Box className="gap-2">
      <SearchBar
        {...search}
        value={query}
        onChange={retype}
        onKeyPress={moveCursor}
        onSubmit={submit}
      />
      {shown.length > 0 && (
        <Box className="overflow-hidden rounded-lg border border-gray-200 bg-white">
          {shown.map((option, index) => (
            <Tappable
              key={keyOf(option)}
              role="button"
              tabIndex={-1}
              aria-current={index === active}
              onPress={() => onPick(option)}
              className={`min-h-12 justify-center border-gray-200 px-3 py-2 active:bg-gray-100 ${index > 0 ? 'border-t' : ''} ${index === active ? 'bg-blue-50' : 'bg-white'}`}
            >
              {renderOption(option)}
            </Tappable>
          ))}
        </Box>
      )}
      {footer}
    </Box>
  );
}
