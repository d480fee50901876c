import { useFocusEffect, useRoute } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useWide } from '../../hooks/useWide';
import { isRecordRoute } from '../../utils/addresses';
import { AfterFirstPaint } from './AfterFirstPaint';
import { Box } from './Box';

interface Props {
  list: ReactNode;
  /** Null while nothing is selected. */
  detail: ReactNode;
  placeholder?: ReactNode;
  /** Hears a barcode scanner on a phone's record route, where the list is not drawn. */
  scanner?: ReactNode;
  onBack?: () => void;
}

/** Side by side when wide. On a phone the detail takes the list's place, and the list waits. */
export function ListAndDetail({ list, detail, placeholder, scanner, onBack }: Props): ReactElement {
  const wide = useWide();
  const recordFirst = isRecordRoute(useRoute().name);
  const covered = !wide && Boolean(detail);

  useFocusEffect(
    useCallback(() => {
      if (!covered || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack?.();
        return true;
      });
      return () => listener.remove();
    }, [covered, onBack]),
  );

  return (
    <Box className="relative flex-1 flex-row">
      <Box
        aria-hidden={covered}
        className={
          wide
            ? 'w-2/5 min-w-[340px] max-w-md border-r border-gray-200'
            : `flex-1 ${covered ? 'web:invisible' : ''}`
        }
      >
        {recordFirst ? <AfterFirstPaint>{wide ? list : scanner}</AfterFirstPaint> : list}
      </Box>
      {(wide || covered) && (
        <Box className={wide ? 'flex-1' : 'absolute inset-0 bg-gray-50'}>
          {detail || placeholder}
        </Box>
      )}
    </Box>
  );
}
