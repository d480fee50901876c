import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { Named } from '../../utils/draft/schema';
import { DoctorPicker } from '../doctors/DoctorPicker';
import { Box } from '../ui/Box';
import { PrescriptionPicker, type PrescriptionPickerProps } from './PrescriptionPicker';

export interface PrescriptionChoiceProps extends Omit<PrescriptionPickerProps, 'slot' | 'beside'> {
  glasses: PrescriptionPickerProps['slot'];
  contacts: PrescriptionPickerProps['slot'];
  doctor: Named | null;
  doctorSearch: string;
  doctorFault: string | undefined;
}

export function PrescriptionChoice(props: PrescriptionChoiceProps): ReactElement {
  const { customer, editing, change } = props;
  const { t } = useTranslation();
  const doctor = (
    <Box className="w-52 grow">
      <DoctorPicker
        label={t('editor.doctor')}
        value={props.doctor}
        onChange={(picked) => change({ doctor: picked, doctor_by_hand: picked !== null })}
        text={props.doctorSearch}
        onText={(text) => change({ doctor_search: text.trimStart() })}
        error={props.doctorFault}
      />
    </Box>
  );
  return (
    <>
      <PrescriptionPicker {...{ customer, editing, change }} slot={props.glasses} beside={doctor} />
      <PrescriptionPicker {...{ customer, editing, change }} slot={props.contacts} />
    </>
  );
}
