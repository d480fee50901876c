import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import type { PrescriptionForm } from '../../utils/prescription-form';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { FormDay } from '../ui/form-fields';
import { FigureBox } from './FigureBox';
import { FigureErrors } from './FigureErrors';
import { PrismFields } from './PrismFields';

const FOLDED = ['r_prism', 'r_base', 'l_prism', 'l_base', 'pd', 'near_pd', 'expires_on'] as const;

/** What few prescriptions have. It opens by itself to show a value or an error. */
export function FoldedFields({ form }: { form: PrescriptionForm }): ReactElement {
  'use no memo'; // react-hook-form changes its state in place.
  const { t } = useTranslation();
  const values = useWatch({ control: form.control, name: FOLDED });
  const { errors } = useFormState({ control: form.control });
  const [open, setOpen] = useState(false);
  if (!open) {
    if (values.some((value) => value !== null) || FOLDED.some((name) => errors[name]))
      setOpen(true);
    return (
      <Button
        kind="plain"
        icon="chevron-down"
        label={t('prescriptions.more')}
        className="self-start"
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <>
      <PrismFields form={form} />
      <Columns>
        <Box className="gap-1">
          <Box className="flex-row items-start gap-2">
            <FigureBox
              form={form}
              name="pd"
              label={t('prescriptions.wholePd')}
              className="flex-1"
            />
            <FigureBox
              form={form}
              name="near_pd"
              label={t('prescriptions.nearPd')}
              className="flex-1"
            />
          </Box>
          <FigureErrors
            form={form}
            boxes={[
              ['pd', t('prescriptions.wholePd')],
              ['near_pd', t('prescriptions.nearPd')],
            ]}
          />
        </Box>
        <FormDay form={form} name="expires_on" label={t('prescriptions.expiry')} clearable />
      </Columns>
    </>
  );
}
