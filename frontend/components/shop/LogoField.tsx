import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { pickLogo } from '../../services/logo-picker';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface Props {
  /** A data URL. */
  value: string | null;
  /** Left out to show the logo only. */
  onChange?: (logo: string | null) => void;
  error?: string;
}

export function LogoField({ value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const [problem, setProblem] = useState<'denied' | 'unreadable'>();

  async function choose(): Promise<void> {
    setProblem(undefined);
    const outcome = await pickLogo().catch(() => 'unreadable' as const);
    setProblem(outcome === 'denied' || outcome === 'unreadable' ? outcome : undefined);
    if (typeof outcome === 'object') onChange?.(outcome.dataUrl);
  }

  const message = problem ? t(`shop.logo.${problem}`) : error;
  return (
    <Box className="gap-3">
      {message !== undefined && <Notice message={message} />}
      <Box className="flex-row flex-wrap items-center gap-3">
        <Box className="h-20 w-32 items-center justify-center rounded-lg border border-gray-200 bg-gray-50 p-1">
          {value ? (
            <Image
              source={{ uri: value }}
              accessibilityLabel={t('shop.logo.label')}
              contentFit="contain"
              style={{ width: '100%', height: '100%' }}
            />
          ) : (
            <Icon name="storefront-outline" size={32} tone="faint" />
          )}
        </Box>
        {onChange && (
          <Button
            kind="outline"
            icon="image-outline"
            label={t(value ? 'shop.logo.change' : 'shop.logo.choose')}
            onPress={() => void choose()}
          />
        )}
        {onChange && value !== null && (
          <Button
            kind="plain"
            tone="red"
            label={t('shop.logo.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </Box>
      {onChange && (
        <Text variant="small" tone="muted">
          {t('shop.logo.hint')}
        </Text>
      )}
    </Box>
  );
}
