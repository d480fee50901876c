import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tones, type Tone } from '../../constants/theme';
import { useAccount } from '../../context/account';
import { canChooseServer } from '../../services/api/server-address';
import { LanguageChoice } from '../shared/LanguageChoice';
import { Logo } from '../shared/Logo';
import { Box } from '../ui/Box';
import { Form } from '../ui/Form';
import { Text } from '../ui/Text';
import { ServerChoice } from './ServerChoice';

interface Props {
  title: string;
  subtitle?: string;
  tone?: Tone;
  /** Leaves out the logo and the settings, so that a keypad fits a small screen. */
  compact?: boolean;
  onSubmit?: () => unknown;
  children: ReactNode;
}

/** The full-colour page with a white card that every screen before a sign-in is drawn on. */
export function Entrance({
  title,
  subtitle,
  tone = 'blue',
  compact,
  onSubmit,
  children,
}: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { me } = useAccount();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: tones[tone].strong }}
    >
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}
      >
        <Box className="grow items-center justify-center p-4">
          <Box className="w-full max-w-md gap-5 rounded-2xl bg-white p-6 shadow-lg">
            <Box className="gap-2">
              {!compact && <Logo size={64} tone={tone} />}
              <Text variant="title" heading className="text-center">
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text tone="muted" className="text-center">
                  {subtitle}
                </Text>
              )}
            </Box>
            <Form onSubmit={onSubmit}>{children}</Form>
            {!compact && (
              <Box className="gap-2 border-t border-gray-200 pt-4">
                {canChooseServer && !me && <ServerChoice />}
                <LanguageChoice />
              </Box>
            )}
          </Box>
        </Box>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
