import { useRef, useState, type ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import { useTranslation } from '../../context/wording';
import { stepByTicket, useLabs, type ScanResult, type WaitingStage } from '../../hooks/course';
import { useKeyScanner } from '../../hooks/useKeyScanner';
import { useShopFormat } from '../../hooks/useShopFormat';
import { asRefusal } from '../../services/api/refusal';
import { ScanDialog } from '../scanning/ScanDialog';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';

/** For a tray of jobs: each ticket that is scanned takes its pair one step on from `stage`. */
export function LabScanner({ stage }: { stage: WaitingStage }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <SaveButton
        quiet
        kind="outline"
        icon="barcode-outline"
        label={t(`course.scans.${stage}`)}
        onPress={() => setOpen(true)}
      />
      {isOpen && <Scanning stage={stage} onClose={() => setOpen(false)} />}
    </>
  );
}

interface Report {
  code: string;
  tone: Tone;
  message: string;
}

function Scanning({ stage, onClose }: { stage: WaitingStage; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { today } = useShopFormat();
  const labs = useLabs();
  const [labName, setLabName] = useState<string>();
  const lab = labs.find(({ name }) => name === labName) ?? labs[0];
  const [reports, setReports] = useState<Report[]>([]);
  // A camera sees a ticket many times, and its first answer must stay on show.
  const taken = useRef(new Set<string>());

  function wordsFor(code: string, result: ScanResult): Omit<Report, 'code'> {
    if (result.came === 'unknown')
      return { tone: 'red', message: t('course.scans.unknown', { code }) };
    const { order, pair, came } = result;
    const job = [
      order.order_no,
      pair !== null && t('course.pair', { number: pair + 1 }),
      order.customer_name,
    ]
      .filter(Boolean)
      .join(' · ');
    if (came !== 'done') return { tone: 'amber', message: t(`course.scans.${came}`, { job }) };
    return {
      tone: 'emerald',
      message: t(stage === 'to_send' ? 'course.scans.sent' : 'course.scans.received', { job }),
    };
  }

  function read(code: string): void {
    if (taken.current.has(code)) return;
    taken.current.add(code);
    void stepByTicket(code, stage, today(), lab)
      .then(
        (result) => wordsFor(code, result),
        (failure) => ({ tone: 'red' as const, message: `${code}: ${asRefusal(failure).message}` }),
      )
      .then((words) => {
        if (words.tone !== 'emerald') taken.current.delete(code);
        setReports((now) => [{ code, ...words }, ...now.filter((report) => report.code !== code)]);
      });
  }
  useKeyScanner(read, 1);

  const [latest, ...earlier] = reports;
  return (
    <ScanDialog
      onCode={read}
      onClose={onClose}
      footer={
        <>
          {latest && <Notice tone={latest.tone} message={latest.message} />}
          <Button kind="outline" label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      {stage === 'to_send' && labs.length > 0 && (
        <Box className="flex-row flex-wrap gap-2">
          {labs.map(({ name }) => (
            <Chip
              key={name}
              label={t('course.lab.sendTo', { lab: name })}
              selected={name === lab?.name}
              onPress={() => setLabName(name)}
            />
          ))}
        </Box>
      )}
      {earlier.map(({ code, tone, message }) => (
        <Notice key={code} tone={tone} message={message} />
      ))}
    </ScanDialog>
  );
}
