import { newSharedDeviceSchema, type SharedDevice } from '@optical-shop/domain/shared-devices';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../context/account';
import { useTranslation } from '../../context/wording';
import {
  useSharedDevices,
  useShareThisDevice,
  useWithdrawDevice,
} from '../../hooks/shared-devices';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Badge } from '../ui/Badge';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { PinOffer } from './PinOffer';

export function SharedDevicesCard(): ReactElement {
  const { t } = useTranslation();
  const { me } = useAccount();
  const [sharing, setSharing] = useState(false);
  return (
    <Card title={t('sharing.devices.title')} className="gap-3">
      <Text variant="small" tone="muted">
        {t('sharing.devices.hint')}
      </Text>
      <Loaded query={useSharedDevices()}>
        {(devices) => devices.map((device) => <DeviceRow key={device.id} device={device} />)}
      </Loaded>
      {!me?.device_id && (
        <Button
          kind="outline"
          icon="tablet-portrait-outline"
          label={t('sharing.devices.share')}
          onPress={() => setSharing(true)}
          className="self-start"
        />
      )}
      <PinOffer />
      {sharing && <ShareDialog onClose={() => setSharing(false)} />}
    </Card>
  );
}

function ShareDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm(newSharedDeviceSchema, { name: t('sharing.devices.usualName') });
  const share = useShareThisDevice({ form, onDone: onClose });
  return (
    <FormDialog
      title={t('sharing.devices.share')}
      saveLabel={t('sharing.devices.confirmShare')}
      form={form}
      onSubmit={share.run}
      pending={share.pending}
      onClose={onClose}
    >
      <Text>{t('sharing.devices.shareMessage')}</Text>
      <FormText form={form} name="name" label={t('sharing.devices.name')} selectTextOnFocus />
    </FormDialog>
  );
}

function DeviceRow({ device: { id, name, last_used_at } }: { device: SharedDevice }): ReactElement {
  const { t } = useTranslation();
  const { instant } = useShopFormat();
  const isThis = useAccount().me?.device_id === id;
  const [asking, setAsking] = useState(false);
  const withdraw = useWithdrawDevice(() => setAsking(false));
  const title = t('sharing.devices.withdrawOne', { name });
  return (
    <Box className="flex-row items-center gap-3 border-t border-gray-200 pt-3">
      <Box className="flex-1 gap-1">
        <Box className="flex-row flex-wrap items-center gap-2">
          <Text variant="row" className="shrink">
            {name}
          </Text>
          {isThis && <Badge label={t('sharing.devices.thisOne')} tone="emerald" />}
        </Box>
        <Text variant="small" tone="muted">
          {t('sharing.devices.lastUsed', { when: instant(last_used_at) })}
        </Text>
      </Box>
      <Button
        kind="plain"
        tone="red"
        label={t('sharing.devices.withdraw')}
        accessibilityLabel={title}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={title}
          message={t(isThis ? 'sharing.devices.withdrawThis' : 'sharing.devices.withdrawOther')}
          confirmLabel={t('sharing.devices.withdraw')}
          busy={withdraw.pending}
          onConfirm={() => withdraw.run(id)}
          onClose={() => setAsking(false)}
        />
      )}
    </Box>
  );
}
