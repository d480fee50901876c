import type { Doctor } from '@optical-shop/domain/doctors';
import { foldText } from '@optical-shop/domain/folding';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useDoctorSearch } from '../../hooks/doctors';
import { InactiveMatches } from '../shared/InactiveMatches';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/FieldFrame';
import { useSubmitOnEnter } from '../ui/Form';
import { IconButton } from '../ui/IconButton';
import { SearchPicker } from '../ui/SearchPicker';
import { Text } from '../ui/Text';
import { DoctorFormDialog } from './DoctorFormDialog';

export type ChosenDoctor = Pick<Doctor, 'id' | 'name'>;

interface Props {
  label?: string;
  value: ChosenDoctor | null;
  onChange: (doctor: ChosenDoctor | null) => void;
  /** The form holds the search, so that it does not save past a name that was never picked. */
  text: string;
  onText: (text: string) => void;
  error?: string;
}

/** Finds a doctor, or adds one without leaving the form. */
export function DoctorPicker({
  value,
  onChange,
  text,
  onText,
  error,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation();
  const label = props.label ?? t('doctors.doctor');
  const [browsing, setBrowsing] = useState(false);
  const [adding, setAdding] = useState(false);
  const submitForm = useSubmitOnEnter();
  const name = text.trim();
  const open = value === null && (browsing || name !== '');
  const { matches, stale, query } = useDoctorSearch(text, open);

  function choose(doctor: ChosenDoctor): void {
    onText('');
    setBrowsing(false);
    onChange({ id: doctor.id, name: doctor.name });
  }

  if (value) {
    return (
      <FieldFrame label={label} error={error}>
        <Text numberOfLines={2} className="flex-1 px-3">
          {value.name}
        </Text>
        <IconButton
          icon="close-circle"
          size={20}
          label={t('common.clear', { label })}
          onPress={() => onChange(null)}
        />
      </FieldFrame>
    );
  }
  return (
    <FieldFrame bare label={label} error={error ?? (open ? query.error?.message : undefined)}>
      <SearchPicker
        label={label}
        placeholder={t('doctors.search')}
        query={text}
        onQuery={onText}
        open={open}
        stale={stale}
        options={matches}
        keyOf={({ id }) => id}
        onPick={choose}
        onSubmit={() => (name === '' ? submitForm?.() : setAdding(true))}
        renderOption={(doctor) => (
          <>
            <Text weight="semibold">{doctor.name}</Text>
            {doctor.clinic && (
              <Text variant="small" tone="muted">
                {doctor.clinic}
              </Text>
            )}
          </>
        )}
        trailing={
          name === '' && (
            <IconButton
              icon={browsing ? 'chevron-up' : 'chevron-down'}
              label={t(browsing ? 'doctors.hideList' : 'doctors.showList')}
              onPress={() => setBrowsing(!browsing)}
              className="h-12 w-12 border border-gray-300 bg-white"
            />
          )
        }
        footer={
          open &&
          !matches.some((doctor) => foldText(doctor.name) === foldText(name)) && (
            <Button
              kind="plain"
              tone="violet"
              icon="add"
              className="self-start"
              label={name ? t('doctors.addNamed', { name }) : t('doctors.add')}
              onPress={() => setAdding(true)}
            />
          )
        }
      />
      {open && !stale && matches.length === 0 && <InactiveMatches topic="doctors" text={name} />}
      {adding && (
        <DoctorFormDialog initialText={name} onSaved={choose} onClose={() => setAdding(false)} />
      )}
    </FieldFrame>
  );
}
