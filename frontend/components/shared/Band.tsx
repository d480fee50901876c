import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tones, type Tone } from '../../constants/theme';
import { useAccount } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useWide } from '../../hooks/useWide';
import { SwitchButton } from '../sharing/SwitchButton';
import { Box } from '../ui/Box';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { ProfileMenu } from './ProfileMenu';

/** On a narrower band that has buttons of its own, the menu has the way to switch. */
const NAME_FITS_FROM = 600;

export interface BandProps {
  title: string;
  subtitle?: string;
  tone?: Tone;
  actions?: ReactNode;
  onBack?: () => void;
}

export function Band({ title, subtitle, tone = 'blue', actions, onBack }: BandProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { me } = useAccount();
  const [menuOpen, setMenuOpen] = useState(false);
  const roomy = useWide() || !(onBack || actions);
  const hasRoomForName = useWindowDimensions().width >= NAME_FITS_FROM || roomy;
  return (
    <Box style={{ paddingTop: top, backgroundColor: tones[tone].strong }}>
      <Box
        className={`min-h-[72px] flex-row items-center gap-2 py-2 pr-2 ${onBack ? 'pl-1' : 'pl-4'}`}
      >
        {onBack && (
          <IconButton icon="arrow-back" tone="white" label={t('common.back')} onPress={onBack} />
        )}
        <Box className="flex-1">
          <Text
            variant={roomy ? 'title' : 'heading'}
            tone="white"
            heading
            aria-level={1}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="white" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Box>
        {actions}
        {me?.device_id && hasRoomForName ? <SwitchButton me={me} /> : null}
        {me && (
          <IconButton
            icon="person-circle"
            size={32}
            tone="white"
            label={t('common.menu.title')}
            onPress={() => setMenuOpen(true)}
          />
        )}
      </Box>
      {me && menuOpen && <ProfileMenu me={me} onClose={() => setMenuOpen(false)} />}
    </Box>
  );
}
