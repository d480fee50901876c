import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import type { ChangeDraft } from '../../utils/draft/draft';
import type { Draft } from '../../utils/draft/schema';
import { NumberField } from '../ui/NumberField';
import { TextField } from '../ui/TextField';

interface Props extends Pick<Draft, 'notes' | 'r_fitting_height' | 'l_fitting_height'> {
  rightFault: string | undefined;
  leftFault: string | undefined;
  notesFault: string | undefined;
  change: ChangeDraft;
}

/** What the lab ticket says besides the lines and the prescription. */
export function LabFields({ change, ...lab }: Props): ReactElement {
  const { t } = useTranslation();
  const height = { decimal: true, placeholder: 'mm', className: 'flex-1' };
  return (
    <>
      <View className="flex-row gap-2">
        <NumberField
          {...height}
          label={t('editor.rightHeight')}
          value={lab.r_fitting_height}
          onChange={(r_fitting_height) => change({ r_fitting_height })}
          error={lab.rightFault}
        />
        <NumberField
          {...height}
          label={t('editor.leftHeight')}
          value={lab.l_fitting_height}
          onChange={(l_fitting_height) => change({ l_fitting_height })}
          error={lab.leftFault}
        />
      </View>
      <TextField
        multiline
        label={t('editor.notes')}
        value={lab.notes}
        onChange={(notes) => change({ notes })}
        error={lab.notesFault}
      />
    </>
  );
}
