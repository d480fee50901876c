import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { ChangeDraft } from '../../utils/draft/draft';
import type { Draft } from '../../utils/draft/schema';
import { NumberField } from '../ui/NumberField';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { LabelledRow } from './LabelledRow';

interface Props extends Pick<Draft, 'notes' | 'r_fitting_height' | 'l_fitting_height'> {
  rightFault: string | undefined;
  leftFault: string | undefined;
  notesFault: string | undefined;
  change: ChangeDraft;
}

/** What the lab ticket says besides the lines and the prescription. */
export function LabFields({ change, ...lab }: Props): ReactElement {
  const { t } = useTranslation();
  const height = { decimal: true, hideLabel: true, placeholder: 'mm', className: 'flex-1' };
  const eye = (key: 'rightKey' | 'leftKey'): ReactElement => (
    <Text variant="small" weight="semibold" tone="muted" className="pl-3">
      {t(`editor.line.${key}`)}
    </Text>
  );
  return (
    <>
      <LabelledRow label={t('editor.height')}>
        <NumberField
          {...height}
          label={t('editor.rightHeight')}
          leading={eye('rightKey')}
          value={lab.r_fitting_height}
          onChange={(r_fitting_height) => change({ r_fitting_height })}
          error={lab.rightFault}
        />
        <NumberField
          {...height}
          label={t('editor.leftHeight')}
          leading={eye('leftKey')}
          value={lab.l_fitting_height}
          onChange={(l_fitting_height) => change({ l_fitting_height })}
          error={lab.leftFault}
        />
      </LabelledRow>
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
