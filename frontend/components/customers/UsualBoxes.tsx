import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useUsualBoxes } from '../../hooks/editor/lookups';
import { useNavigate } from '../../hooks/navigation';
import { addresses } from '../../utils/addresses';
import { Card } from '../ui/Card';
import { SaveButton } from '../ui/SaveButton';
import { Text } from '../ui/Text';

/** The contact lenses of the customer's last order of any, and the way to order them again. */
export function UsualBoxes({ customerId }: { customerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { order_id, boxes = [] } = useUsualBoxes(customerId) ?? {};
  if (!order_id) return null;
  return (
    <Card title={t('pairing.boxes.title')}>
      {boxes.map(({ description, eye, qty }, at) => (
        <Text key={at} variant="small">
          {`${qty} × ${description}${eye ? ` · ${t(`editor.line.${eye}Key`)}` : ''}`}
        </Text>
      ))}
      <SaveButton
        kind="outline"
        icon="repeat"
        label={t('pairing.boxes.reorder')}
        onPress={() => navigate(addresses.orderEditor({ boxes: order_id }))}
      />
    </Card>
  );
}
