import { useIsFocused, usePathname } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { addresses, TABS } from '../../utils/addresses';
import { Box, Tappable } from '../ui/Box';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Logo } from './Logo';

const ICONS = {
  home: 'home',
  customers: 'people',
  orders: 'receipt',
  payments: 'wallet',
  inventory: 'cube',
  reports: 'bar-chart',
} as const;

const UNDER_INVENTORY = ['stockroom', 'supplier-order', 'stock-count'];

interface TabProps {
  tab: keyof typeof ICONS;
  active: boolean;
  rail: boolean;
}

const SectionTab = memo(function SectionTab({ tab, active, rail }: TabProps): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const tone = active ? 'blue' : 'muted';
  const label = t(tab === 'reports' ? 'common.menu.reports' : `common.tabs.${tab}`);
  return (
    <Tappable
      role="tab"
      aria-label={label}
      aria-selected={active}
      onPress={() => navigate(addresses[tab]())}
      className={`items-center justify-center gap-0.5 active:bg-gray-100 ${rail ? 'min-h-16 rounded-xl' : 'min-h-14 flex-1'} ${rail && active ? 'bg-blue-100' : 'bg-white'}`}
    >
      <Icon name={ICONS[tab]} size={24} tone={tone} />
      <Text
        variant="caption"
        weight={active ? 'semibold' : 'regular'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Tappable>
  );
});

/** The five sections, as tabs along the bottom or as a rail, which also has an owner's reports. */
export function SectionBar({ rail = false }: { rail?: boolean }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const screen = usePathname().split('/')[1] || 'home';
  const section = UNDER_INVENTORY.includes(screen) ? 'inventory' : screen;
  const covered = !useIsFocused();
  const sections = useIsOwner() && rail ? ([...TABS, 'reports'] as const) : TABS;
  return (
    <Box
      role="navigation"
      aria-label={t('common.tabs.label')}
      className={`border-gray-200 bg-white ${rail ? 'w-24 gap-4 border-r px-2' : 'border-t'} ${covered ? 'web:invisible' : ''}`}
      style={rail ? { paddingTop: insets.top + 14 } : { paddingBottom: insets.bottom }}
    >
      {rail && <Logo size={44} />}
      <Box role="tablist" className={rail ? 'gap-1' : 'flex-row'}>
        {sections.map((tab) => (
          <SectionTab key={tab} tab={tab} active={tab === section} rail={rail} />
        ))}
      </Box>
    </Box>
  );
}
