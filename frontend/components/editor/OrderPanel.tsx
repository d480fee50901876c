import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useWide } from '../../hooks/useWide';
import { Box } from '../ui/Box';
import { Form } from '../ui/Form';
import { Checkout } from './Checkout';
import { LineList } from './LineList';
import { Notes, RemakeReason, Terms } from './OrderFields';
import { QuoteNotice } from './QuoteNotice';
import { SaveBar } from './SaveBar';
import { TargetScrollView } from './ScrollTarget';

// The lines take all the height that is left. With the keyboard up, the whole panel scrolls.
const LINES = 'h-[200px] grow';

interface Props {
  onSave: () => void;
  /** Enter in a line goes on to the next item, rather than saving half an order. */
  onLineDone: () => void;
}

/** The order in the wide layout, with its totals, advance and Save always in view. */
export function OrderPanel({ onSave, onLineDone }: Props): ReactElement {
  const { t } = useTranslation();
  const wide = useWide();
  return (
    <Box
      role="region"
      aria-label={t('editor.order')}
      className="w-[55%] max-w-3xl border-l border-gray-200 bg-white"
    >
      <TargetScrollView frame="flex-1" className="grow web:min-h-full">
        <Form onSubmit={onSave} className="grow">
          <TargetScrollView frame={LINES} className="web:block">
            <RemakeReason />
            <QuoteNotice />
            <Form onSubmit={onLineDone} className="web:block">
              <LineList />
            </Form>
            <Terms />
            <Notes />
          </TargetScrollView>
          <Box className="gap-2 border-t border-gray-300 bg-gray-50 px-4 py-2">
            <Checkout sideBySide={wide} />
            <SaveBar />
          </Box>
        </Form>
      </TargetScrollView>
    </Box>
  );
}
