import {
  assetsToLabel,
  coded,
  inChunks,
  LABEL_STOCKS,
  labelSheets,
  labelsPerSheet,
  MOST_LABELS_AT_ONCE,
  phrase,
  t,
  type StockName,
} from '@fmm/core';
import { useMemo, useState } from 'react';
import { PageFrame } from '../../components/frames/PageFrame';
import { PrintOffset } from '../../components/labels/PrintOffset';
import { SheetPreview } from '../../components/labels/SheetPreview';
import { ButtonRow } from '../../components/ui/Button';
import { Section } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { EmptyState } from '../../components/ui/EmptyState';
import { NumberInput } from '../../components/ui/NumberInput';
import { FilterPill } from '../../components/ui/OptionSheet';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Select } from '../../components/ui/Select';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useLabelPrinting } from '../../hooks/labels/useLabelPrinting';
import { useLabelSetup } from '../../hooks/labels/useLabelSetup';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { onlyUnit, useUnitOptions } from '../../hooks/useUnitOptions';
import type { ScreenProps } from '../../navigation/routes';
import { useWidthClass } from '../../theme';
import { handedOff } from '../../utils/hand-off';

const stockOptions = () =>
  Object.entries(LABEL_STOCKS).map(([value, { name }]) => ({ value: value as StockName, label: t(name) }));

const NOTHING_TO_LABEL = {
  gone: { title: phrase('Asset not found'), message: phrase('Select the assets to label in the register.') },
  emptyUnit: {
    title: phrase('This unit has no assets'),
    message: phrase('Its labels show here once assets are registered in it.'),
  },
  unchosen: {
    title: phrase('Which assets?'),
    message: phrase('Choose a unit above, or select assets in the register.'),
  },
};

export function LabelsScreen({ route }: ScreenProps<'Labels'>) {
  const { selection, asset } = route.params ?? {};
  const db = useRecords();
  const nav = useNav();
  const units = useUnitOptions('own');
  const unit = route.params?.unit ?? onlyUnit(units) ?? undefined;
  const { desktop } = useWidthClass();
  const { setup, valid, stockName, chooseStock, input } = useLabelSetup();
  const [chosenPart, setPart] = useState('0');
  const ids = useMemo(() => (asset ? [asset] : handedOff(selection)), [asset, selection]);
  const parts = useMemo(() => {
    const chosen = ids.length > 0 ? ids.flatMap((id) => db.get('asset', id) ?? []) : assetsToLabel(db, unit ?? '');
    return inChunks(chosen, MOST_LABELS_AT_ONCE);
  }, [db, ids, unit]);
  const part = Number(chosenPart) < parts.length ? chosenPart : '0';
  const assets = parts[Number(part)] ?? [];
  const { drawn, print, exportPdf } = useLabelPrinting(assets, setup);
  const sheets = labelSheets(assets, setup);
  const onSheets = labelsPerSheet(setup.stock) > 1;

  const unitChoice = ids.length === 0 && (
    <Row>
      <FilterPill
        label={t('Choose a unit')}
        options={units}
        value={unit}
        onChange={(next) => nav.setParams({ unit: next })}
      />
    </Row>
  );
  if (assets.length === 0) {
    const { title, message } = NOTHING_TO_LABEL[ids.length > 0 ? 'gone' : unit ? 'emptyUnit' : 'unchosen'];
    return (
      <PageFrame title={t('Labels')} subtitle={t('QR codes to stick on assets')}>
        {unitChoice}
        <EmptyState
          icon="qr-code-outline"
          title={t(title)}
          message={t(message)}
          action={{ label: t('Go to assets'), onPress: () => nav.navigate('Assets') }}
        />
      </PageFrame>
    );
  }

  const footer = valid ? (
    <Stack gap="sm">
      {drawn !== undefined && <ProgressBar label={t('Labels drawn')} fraction={drawn / assets.length} />}
      <ButtonRow
        actions={[
          { label: t('Save as PDF'), icon: 'document-text-outline', onPress: exportPdf },
          { label: t('Print'), icon: 'print', kind: 'primary', onPress: print },
        ]}
      />
    </Stack>
  ) : (
    <Text tone="red">{t('Mend the number marked above, and then print.')}</Text>
  );
  const count = assets.length;
  const total = onSheets
    ? t('{count, plural, one {# label} other {# labels}} on {sheets, plural, one {# sheet} other {# sheets}}', {
        count,
        sheets: sheets.length,
      })
    : t('{count, plural, one {# label} other {# labels}}', { count });
  return (
    <PageFrame title={t('Labels')} subtitle={total} width={desktop ? 'page' : 'form'} footer={footer}>
      {unitChoice}
      <Columns
        first={
          <>
            <Section title={t(coded('labels.paper', 'Paper'))} icon="copy">
              {parts.length > 1 && (
                <Select
                  label={t(coded('labels.part', 'Part'))}
                  hint={t('Up to {count, plural, one {# label} other {# labels}} are printed at a time.', {
                    count: MOST_LABELS_AT_ONCE,
                  })}
                  options={parts.map((_, at) => ({
                    value: String(at),
                    label: t('Part {number} of {count}', { number: at + 1, count: parts.length }),
                  }))}
                  value={part}
                  onChange={setPart}
                />
              )}
              <Select label={t('Label stock')} options={stockOptions()} value={stockName} onChange={chooseStock} />
              {onSheets && (
                <NumberInput
                  label={t('Start position')}
                  hint={t('For a part-used sheet. Count along the rows, or tap the preview.')}
                  kind="whole"
                  {...input('start')}
                />
              )}
            </Section>
            {desktop && <PrintOffset input={input} />}
          </>
        }
        second={
          <>
            <Section title={onSheets ? t('First sheet') : t('First label')} icon="eye" tone="violet">
              <SheetPreview sheet={sheets[0] ?? []} setup={setup} onStart={input('start').onChange} />
            </Section>
            {!desktop && <PrintOffset input={input} />}
          </>
        }
      />
    </PageFrame>
  );
}
