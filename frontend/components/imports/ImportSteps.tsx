import type { ImportKind } from '@optical-shop/domain/imports';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useTemplate } from '../../hooks/downloads';
import { useImporting } from '../../hooks/imports';
import { useNavigate } from '../../hooks/navigation';
import { showFailure } from '../../services/toasts';
import { addresses } from '../../utils/addresses';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';
import { SelectField } from '../ui/SelectField';
import { SwitchField } from '../ui/SwitchField';
import { Text } from '../ui/Text';
import { Changes } from './Changes';
import { ColumnChoices } from './ColumnChoices';
import { Counts } from './Counts';
import { FirstRows } from './FirstRows';
import { Progress } from './Progress';
import { RowRemarks } from './RowRemarks';
import { SpellingQuestions } from './SpellingQuestions';

const SWITCHES = ['update', 'face_value'] as const;

export function ImportSteps({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation();
  const template = useTemplate(kind);
  const navigate = useNavigate();
  const importing = useImporting(kind);
  const { upload, result, problem, stage } = importing;
  const isBusy = stage === 'checking' || stage === 'importing';
  const sheets = result?.sheets ?? [];
  const awaitsSheet = result?.errors.some(({ field }) => field === 'sheet');
  const { created = 0, updated = 0 } = result ?? {};
  const switches = SWITCHES.filter(
    (option) => stage !== 'done' && (result?.undecided.includes(option) || upload?.choices[option]),
  );
  const outcome = [
    (created > 0 || updated === 0) && t(`imports.added.${kind}`, { count: created }),
    updated > 0 && t('imports.rowsUpdated', { count: updated }),
  ];
  return (
    <>
      <Card title={upload?.file.name ?? t(`imports.titles.${kind}`)}>
        {!upload && (
          <Text variant="small" tone="muted">
            {t(`imports.hints.${kind}`)} {t('imports.limits')}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-3">
          <SaveButton
            kind={upload ? 'outline' : 'solid'}
            icon="document"
            label={t(upload ? 'imports.pickAnother' : 'imports.pick')}
            disabled={isBusy}
            onPress={() => void importing.pick().catch(showFailure)}
          />
          <Button
            kind="plain"
            icon="download"
            label={t('imports.template')}
            onPress={template.start}
          />
        </View>
        {sheets.length > 0 && (
          <>
            <Text variant="small" tone="muted">
              {t('imports.sheetHint')}
            </Text>
            <SelectField
              disabled={isBusy}
              className="w-full sm:w-56"
              label={t('imports.sheet')}
              options={sheets.map((name) => ({ value: name, label: name }))}
              value={upload?.choices.sheet}
              onChange={importing.chooseSheet}
            />
          </>
        )}
        {result && upload && stage !== 'done' && (
          <SpellingQuestions
            result={result}
            choices={upload.choices}
            onChoose={importing.choose}
            disabled={stage === 'importing'}
          />
        )}
        {switches.map((option) => (
          <SwitchField
            key={option}
            label={t(`imports.switches.${option}`)}
            hint={t(`imports.switchHints.${option}`)}
            disabled={stage === 'importing'}
            value={upload?.choices[option]}
            onChange={(isOn) => importing.choose({ [option]: isOn })}
          />
        ))}
        {stage === 'checking' && <Progress {...importing} />}
        {problem !== undefined && <Notice message={problem} />}
      </Card>

      {result && upload && !awaitsSheet && (
        <>
          <Counts result={result} isDone={stage === 'done'} />
          {stage === 'done' && (
            <Notice tone="emerald" message={outcome.filter(Boolean).join(' ')}>
              {kind !== 'doctors' && (
                <Button
                  label={t(`imports.see.${kind}`)}
                  onPress={() =>
                    navigate(kind === 'items' ? addresses.inventory() : addresses.customers())
                  }
                />
              )}
            </Notice>
          )}
          <RowRemarks
            title={t('imports.errors')}
            hint={t('imports.errorsHint')}
            remarks={result.errors}
            unlisted={result.failed - new Set(result.errors.map(({ row }) => row)).size}
          />
          <RowRemarks
            title={t('imports.remarks')}
            remarks={result.remarks}
            unlisted={result.remark_count - result.remarks.length}
          />
          <Changes result={result} />
          {stage !== 'done' && (
            <>
              <ColumnChoices
                kind={kind}
                result={result}
                choices={upload.choices}
                onChoose={importing.choose}
                disabled={stage === 'importing'}
              />
              <FirstRows rows={result.first_rows} />
              <SaveButton
                label={
                  updated > 0
                    ? t('imports.confirmRows', { count: created + updated })
                    : t(`imports.confirm.${kind}`, { count: created })
                }
                busy={isBusy}
                disabled={stage !== 'checked' || created + updated === 0}
                onPress={importing.confirm}
              />
              {stage === 'importing' && <Progress {...importing} />}
            </>
          )}
          <RowRemarks
            title={t('imports.skipped')}
            remarks={result.skipped_rows}
            unlisted={result.skipped - result.skipped_rows.length}
          />
        </>
      )}
    </>
  );
}
