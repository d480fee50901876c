import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useTranslation } from '../../context/wording';
import { handToastDown, hideToast } from '../../services/toasts';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

function ToastCard({
  type,
  text1,
  isVisible,
  props,
}: ToastConfigParams<{ onRetry?: () => void } | undefined>): ReactElement | null {
  const { t } = useTranslation();
  if (!isVisible) return null;
  const failed = type === 'error';
  return (
    <View
      role={failed ? 'alert' : 'status'}
      className={`mx-4 min-h-12 max-w-lg flex-row items-center gap-3 rounded-xl py-2 pl-4 shadow-lg ${failed ? 'bg-red-700 pr-1' : 'bg-gray-800 pr-4'}`}
    >
      <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} tone="white" />
      <Text variant="small" weight="semibold" tone="white" className="shrink">
        {text1}
      </Text>
      {props?.onRetry && <Button kind="onBand" label={t('common.retry')} onPress={props.onRetry} />}
      {failed && (
        <IconButton icon="close" tone="white" label={t('common.dismiss')} onPress={hideToast} />
      )}
    </View>
  );
}

const card = (params: Parameters<typeof ToastCard>[0]): ReactElement => <ToastCard {...params} />;
const CARDS = { success: card, error: card };

/** The app has one, and so has each dialog, because a dialog covers everything below it. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  useEffect(() => handToastDown, []);
  return <Toast config={CARDS} topOffset={top + 12} swipeable={false} />;
}
