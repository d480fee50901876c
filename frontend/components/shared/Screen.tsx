import { useIsFocused, useRoute } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '../../hooks/useWide';
import { isRecordRoute, isTabRoute } from '../../utils/addresses';
import { Box } from '../ui/Box';
import { ClockBanner } from '../clock/ClockBanner';
import { Band, type BandProps } from './Band';
import { OfflineBanner } from './OfflineBanner';
import { Page } from './Page';
import { ReleaseBanner } from './ReleaseBanner';
import { SectionBar } from './SectionBar';

interface Props extends BandProps {
  children: ReactNode;
  scroll?: boolean;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ children, scroll, footer, ...band }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  const { name } = useRoute();
  const aboveTabBar = !useWide() && (isTabRoute(name) || isRecordRoute(name));
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {/* A browser keeps covered screens in the page. So hidden, they are out of the Tab key's
          reach, and keep their layout for the way back. */}
      <Box
        role="main"
        className={`flex-1 bg-gray-50 contained ${focused ? '' : 'covered'}`}
        style={{ paddingBottom: aboveTabBar ? 0 : bottom }}
      >
        <Band {...band} />
        {focused && <OfflineBanner />}
        {focused && <ClockBanner />}
        {focused && <ReleaseBanner />}
        {scroll ? <Page>{children}</Page> : <Box className="flex-1">{children}</Box>}
        {footer ? <Box className="border-t border-gray-200 bg-white p-4">{footer}</Box> : null}
      </Box>
      {aboveTabBar && isRecordRoute(name) && <SectionBar />}
    </KeyboardAvoidingView>
  );
}
