import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../context/wording';
import { useBackGuard } from '../../hooks/useBackGuard';
import { Box, Tappable } from './Box';
import { DiscardQuestion } from './DiscardQuestion';
import { Form } from './Form';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Scroller } from './Scroller';
import { TapShield } from './TapShield';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

/** Below this width a dialog is a sheet at the bottom of the screen. */
const CARD_FROM = 600;

interface Props {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** What Enter does in a field. */
  onSubmit?: () => unknown;
  wide?: boolean;
  /** Something was typed, so closing asks first. */
  dirty?: boolean;
  scroll?: boolean;
}

/** Open for as long as it is rendered. */
export function Dialog({
  title,
  onClose,
  children,
  footer,
  onSubmit,
  wide,
  dirty,
  scroll = true,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheet = useWindowDimensions().width < CARD_FROM;
  const [asking, setAsking] = useState(false);
  // The browser's Back button can leave a screen whose dialog is open.
  const onScreen = useIsFocused();
  const requestClose = (): void => (dirty ? setAsking(!asking) : onClose());
  useBackGuard({
    dirty: Boolean(dirty),
    shown: onScreen,
    onBack: () => (dirty ? setAsking(true) : onClose()),
  });
  const bottom = asking ? (
    <DiscardQuestion onDiscard={onClose} onKeep={() => setAsking(false)} />
  ) : (
    footer
  );
  const shape = sheet ? 'rounded-t-2xl' : `rounded-2xl ${wide ? 'max-w-3xl' : 'max-w-lg'}`;

  return (
    <ModalLayer label={title} shown={onScreen} onRequestClose={requestClose}>
      <Box
        className={`relative flex-1 items-center bg-black/50 ${sheet ? 'justify-end' : 'justify-center p-6'}`}
        style={{ paddingTop: insets.top + 24 }}
      >
        <Box
          className={`z-10 w-full shrink overflow-hidden bg-white ${shape}`}
          style={{ paddingBottom: sheet ? insets.bottom : 0 }}
        >
          <Box className="flex-row items-center gap-2 border-b border-gray-200 py-2 pl-4 pr-2">
            <Text variant="heading" heading numberOfLines={2} className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
          </Box>
          {scroll ? (
            <Scroller className="shrink grow-0">
              <Form onSubmit={onSubmit} className={children ? 'gap-4 p-4' : ''}>
                {children}
              </Form>
            </Scroller>
          ) : (
            <Form onSubmit={onSubmit} className="shrink">
              {children}
            </Form>
          )}
          {bottom ? <Box className="gap-2 border-t border-gray-200 p-4">{bottom}</Box> : null}
        </Box>
        <Tappable
          role="button"
          aria-hidden
          tabIndex={-1}
          onPress={requestClose}
          className="absolute inset-0 cursor-default"
        />
      </Box>
      <TapShield />
      <ToastHost />
    </ModalLayer>
  );
}
