import { LONGEST_CODE } from '@optical-shop/domain/items';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { Viewfinder } from './Viewfinder';

interface Props {
  onCode: (code: string) => void;
  onClose: () => void;
  /** What became of the last code. */
  children?: ReactNode;
  footer?: ReactNode;
}

/** The camera, and a field for typing the code where there is no camera to be had. */
export function ScanDialog({ onCode, onClose, children, footer }: Props): ReactElement {
  const { t } = useTranslation();
  const [access, onFailure] = useCameraAccess();
  const [typed, setTyped] = useState('');
  const noCamera = access === 'denied' || access === 'failed';

  function submit(text: string): void {
    if (text.trim() === '') return;
    setTyped('');
    onCode(text.trim());
  }

  return (
    <Dialog title={t('scanning.title')} onClose={onClose} footer={footer}>
      {noCamera ? (
        <Notice tone="blue" message={t(`scanning.${access}`)} />
      ) : (
        <Viewfinder ready={access === 'granted'} onCode={onCode} onFailure={onFailure} />
      )}
      {children}
      <Box className="flex-row items-end gap-2">
        <TextField
          className="flex-1"
          label={t('scanning.code')}
          value={typed}
          onChange={setTyped}
          onSubmit={submit}
          blurOnSubmit={false}
          maxLength={LONGEST_CODE}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          // A touch keyboard would cover the camera's picture.
          autoFocus={Platform.OS === 'web'}
        />
        <Button label={t('scanning.useCode')} onPress={() => submit(typed)} />
      </Box>
    </Dialog>
  );
}
