import type { ImportKind, ImportResult } from '@optical-shop/domain/imports';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { tones } from '../../constants/theme';
import { useTranslation } from '../../context/wording';
import { useTemplate } from '../../hooks/downloads';
import { useImporting, type Importing } from '../../hooks/imports';
import { useNavigate } from '../../hooks/navigation';
import { showFailure } from '../../services/toasts';
import { addresses } from '../../utils/addresses';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FigureTile } from '../ui/FigureTile';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';
import { SelectField } from '../ui/SelectField';
import { Text } from '../ui/Text';
import { ColumnChoices } from './ColumnChoices';
import { FirstRows } from './FirstRows';
import { RowRemarks } from './RowRemarks';

export function ImportSteps({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation();
  const template = useTemplate(kind);
  const navigate = useNavigate();
  const importing = useImporting(kind);
  const { upload, result, problem, stage } = importing;
  const isBusy = stage === 'checking' || stage === 'importing';
  const sheets = result?.sheets ?? [];
  const awaitsSheet = result?.errors.some(({ field }) => field === 'sheet');
  return (
    <>
      <Card title={upload?.file.name ?? t(`imports.views.${kind}`)}>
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
        {stage === 'checking' && <Progress {...importing} />}
        {problem !== undefined && <Notice message={problem} />}
      </Card>

      {result && upload && !awaitsSheet && (
        <>
          <Counts result={result} isDone={stage === 'done'} />
          {stage === 'done' && (
            <Notice tone="emerald" message={t(`imports.added.${kind}`, { count: result.created })}>
              <Button
                label={t(`imports.see.${kind}`)}
                onPress={() =>
                  navigate(kind === 'items' ? addresses.inventory() : addresses.customers())
                }
              />
            </Notice>
          )}
          <RowRemarks
            title={t('imports.errors')}
            hint={t('imports.errorsHint')}
            remarks={result.errors}
          />
          <RowRemarks title={t('imports.remarks')} remarks={result.remarks} />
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
                label={t(`imports.confirm.${kind}`, { count: result.created })}
                busy={isBusy}
                disabled={stage !== 'checked' || result.created === 0}
                onPress={importing.confirm}
              />
              {stage === 'importing' && <Progress {...importing} />}
            </>
          )}
          <RowRemarks title={t('imports.skipped')} remarks={result.skipped_rows} />
        </>
      )}
    </>
  );
}

function Counts({ result, isDone }: { result: ImportResult; isDone: boolean }): ReactElement {
  const { t } = useTranslation();
  const badRows = new Set(result.errors.map(({ row }) => row)).size;
  return (
    <View className="flex-row flex-wrap gap-3">
      <FigureTile
        icon="add-circle"
        tone="emerald"
        label={t(isDone ? 'imports.created' : 'imports.toCreate')}
        value={result.created}
      />
      <FigureTile
        icon="play-skip-forward"
        tone="gray"
        label={t('imports.skipped')}
        value={result.skipped}
      />
      <FigureTile
        icon="alert-circle"
        tone={badRows > 0 ? 'red' : 'gray'}
        label={t('imports.errors')}
        value={badRows}
      />
    </View>
  );
}

function Progress({ stage, sent, result }: Importing): ReactElement {
  const { t } = useTranslation();
  const working =
    stage === 'importing'
      ? t('imports.saving', { count: result?.created ?? 0 })
      : t('imports.checking');
  return (
    <View role="status" className="flex-row items-center gap-3">
      <ActivityIndicator color={tones.blue.strong} aria-hidden />
      <Text variant="small">
        {sent < 1 ? t('imports.sending', { percent: Math.round(sent * 100) }) : working}
      </Text>
    </View>
  );
}
