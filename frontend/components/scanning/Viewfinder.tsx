import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useLatest } from '../../hooks/useLatest';
import { watchForNewCodes } from '../../utils/code-repeats';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'itf14',
    'code128',
    'code39',
    'datamatrix',
    'qr',
  ],
};

interface Props {
  ready: boolean;
  onCode: (code: string) => void;
  onFailure: () => void;
}

export function Viewfinder({ ready, onCode, onFailure }: Props): ReactElement {
  const { t } = useTranslation();
  const [isNew] = useState(watchForNewCodes);
  const [torch, setTorch] = useState(false);
  // In a browser the camera keeps the first handler that it was given.
  const report = useLatest(onCode);

  return (
    <View className="h-64 items-center justify-center overflow-hidden rounded-xl bg-gray-900">
      {ready ? (
        <CameraView
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={SETTINGS}
          onBarcodeScanned={({ data }) => isNew(data, Date.now()) && report(data)}
          onMountError={onFailure}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ActivityIndicator size="large" color="white" aria-label={t('common.loading')} />
      )}
      {ready && (
        <View className="h-36 w-4/5 justify-center rounded-xl border-2 border-amber-400 px-3">
          <View className="h-0.5 bg-red-500" />
        </View>
      )}
      <View className="absolute inset-x-0 bottom-0 bg-gray-900/80 p-2">
        <Text variant="small" tone="white" className="text-center">
          {t(ready ? 'scanning.aim' : 'scanning.asking')}
        </Text>
      </View>
      {ready && Platform.OS !== 'web' && (
        <IconButton
          icon={torch ? 'flash' : 'flash-off'}
          tone="white"
          label={t(torch ? 'scanning.lightOff' : 'scanning.lightOn')}
          onPress={() => setTorch(!torch)}
          className="absolute right-2 top-2 bg-black/50"
        />
      )}
    </View>
  );
}
