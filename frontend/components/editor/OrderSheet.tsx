import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Box } from '../ui/Box';
import { Dialog } from '../ui/Dialog';
import { Form } from '../ui/Form';
import { LabelValue } from '../ui/LabelValue';
import { Checkout } from './Checkout';
import { useOpenEditor } from './editor-context';
import { LineList } from './LineList';
import { Notes, RemakeReason, Terms } from './OrderFields';
import { QuoteNotice } from './QuoteNotice';
import { SaveBar } from './SaveBar';
import { TargetScrollView } from './ScrollTarget';

function Total(): ReactElement {
  const { t } = useTranslation();
  const total = useShopFormat().money(useOpenEditor().figures.total);
  return <LabelValue strong tone="emerald" label={t('editor.total')} value={total} />;
}

interface Props {
  title: string;
  onSave: () => void;
  onClose: () => void;
}

/** The order in the phone layout, opened from the pill. */
export function OrderSheet({ title, onSave, onClose }: Props): ReactElement {
  return (
    <Dialog
      title={title}
      onClose={onClose}
      onSubmit={onSave}
      scroll={false}
      footer={
        <>
          <Total />
          <SaveBar />
        </>
      }
    >
      <TargetScrollView>
        <RemakeReason />
        <QuoteNotice />
        <Form className="">
          <LineList />
        </Form>
        <Terms />
        <Box className="border-t border-gray-200 bg-gray-50 px-4 py-3">
          <Checkout />
        </Box>
        <Notes />
      </TargetScrollView>
    </Dialog>
  );
}
