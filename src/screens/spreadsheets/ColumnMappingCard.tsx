import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { PickerField } from '@/components/fields/PickerField';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { type Column, IMPORT_COLUMNS } from '@/domain/spreadsheets/columns';
import {
  getCellText,
  getColumnLetters,
  HEADER_SEARCH_ROW_COUNT,
  isRowEmpty,
} from '@/domain/spreadsheets/sheet';
import type { ImportSettings } from '@/services/spreadsheets/importSheet';
import type { Spreadsheet } from '@/services/spreadsheets/readSpreadsheet';
import { showChoice } from '@/stores/dialogStore';

const MAXIMUM_SAMPLE_LENGTH = 60;

interface ColumnMappingCardProps {
  spreadsheet: Spreadsheet;
  settings: ImportSettings;
  onChange(changes: Partial<ImportSettings>): void;
}

export function ColumnMappingCard({ spreadsheet, settings, onChange }: ColumnMappingCardProps) {
  const { t } = useTranslation();
  const { kind, sheet, headerRowIndex, mapping } = settings;
  const columns: readonly Column[] = IMPORT_COLUMNS[kind];
  const headerRow = sheet.rows[headerRowIndex] ?? [];
  const sampleRows = sheet.rows.slice(headerRowIndex + 1, headerRowIndex + HEADER_SEARCH_ROW_COUNT);
  const columnCount = Math.max(headerRow.length, ...sampleRows.map((row) => row.length));
  const sheetColumns = Array.from({ length: columnCount }, (_, index) => ({
    index,
    header: getCellText(headerRow[index]),
    sample: sampleRows
      .map((row) => getCellText(row[index]))
      .find(Boolean)
      ?.slice(0, MAXIMUM_SAMPLE_LENGTH),
    column: columns.find((column) => mapping[column] === index),
  })).filter(({ header, sample }) => header || sample);

  const describeHeaderRow = (index: number) =>
    index < 0
      ? t('spreadsheets.mapping.noHeaderRow')
      : t('spreadsheets.row', { rowNumber: index + 1 });

  async function chooseSheet() {
    const choices = spreadsheet.sheets.map((value) => ({ value, label: value.name }));
    const chosen = await showChoice({ title: t('spreadsheets.mapping.sheet'), choices });
    if (chosen)
      onChange({ sheet: chosen, headerRowIndex: chosen.headerRowIndex, mapping: chosen.mapping });
  }

  async function chooseHeaderRow() {
    const rowChoices = [...sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()]
      .filter(([, row]) => !isRowEmpty(row))
      .map(([value, row]) => ({
        value,
        label: describeHeaderRow(value),
        description: row
          .map(getCellText)
          .filter(Boolean)
          .join(' · ')
          .slice(0, MAXIMUM_SAMPLE_LENGTH),
      }));
    const choices = [{ value: -1, label: describeHeaderRow(-1) }, ...rowChoices];
    const index = await showChoice({
      title: t('spreadsheets.mapping.headerRow'),
      choices,
      selectedValue: headerRowIndex,
    });
    if (index !== null) onChange({ headerRowIndex: index });
  }

  async function chooseColumn(title: string, index: number, selectedValue: Column | 'none') {
    const chosen = await showChoice<Column | 'none'>({
      title,
      selectedValue,
      choices: [
        { value: 'none', label: t('spreadsheets.mapping.skipped') },
        ...columns.map((value) => ({ value, label: t(`spreadsheets.columns.${value}`) })),
      ],
    });
    if (chosen === null) return;
    const otherEntries = Object.entries(mapping).filter(([, mappedIndex]) => mappedIndex !== index);
    onChange({
      mapping: {
        ...Object.fromEntries(otherEntries),
        ...(chosen !== 'none' && { [chosen]: index }),
      },
    });
  }

  return (
    <>
      <ListCard title={t('spreadsheets.mapping.title')}>
        {sheetColumns.map(({ index, header, sample, column }) => {
          const title =
            header || t('spreadsheets.mapping.column', { letters: getColumnLetters(index) });
          return (
            <ListRow
              key={index}
              title={title}
              subtitle={sample}
              trailing={
                column ? (
                  <Badge
                    tone="primary"
                    icon="arrow-forward"
                    label={t(`spreadsheets.columns.${column}`)}
                  />
                ) : (
                  <Badge label={t('spreadsheets.mapping.skipped')} />
                )
              }
              onPress={() => void chooseColumn(title, index, column ?? 'none')}
            />
          );
        })}
      </ListCard>
      <Card>
        {spreadsheet.sheets.length > 1 && (
          <PickerField
            label={t('spreadsheets.mapping.sheet')}
            valueText={sheet.name}
            onPress={chooseSheet}
          />
        )}
        <PickerField
          label={t('spreadsheets.mapping.headerRow')}
          valueText={describeHeaderRow(headerRowIndex)}
          onPress={chooseHeaderRow}
        />
      </Card>
    </>
  );
}
