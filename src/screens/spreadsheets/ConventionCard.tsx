import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { parseDateCell } from '@/domain/spreadsheets/dateCell';
import type { Conventions } from '@/services/spreadsheets/importRow';
import type { ImportPreview } from '@/services/spreadsheets/importSheet';
import { useFormats } from '@/stores/profileStore';

interface ConventionCardProps {
  preview: ImportPreview;
  conventions: Conventions;
  onChange(changes: Partial<Conventions>): void;
}

/** Asks how to read a number or a date that the file leaves open. */
export function ConventionCard({ preview, conventions, onChange }: ConventionCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { ambiguousNumber, ambiguousDate } = preview;
  if (ambiguousNumber === null && ambiguousDate === null) return null;
  return (
    <Card title={t('spreadsheets.convention.title')}>
      {ambiguousNumber !== null && (
        <ChoiceField
          label={t('spreadsheets.convention.question', { value: ambiguousNumber })}
          options={[
            { value: ',' as const, label: t('spreadsheets.convention.decimalComma') },
            { value: '.' as const, label: t('spreadsheets.convention.decimalPoint') },
          ]}
          value={conventions.decimalSeparator}
          onChange={(decimalSeparator) => onChange({ decimalSeparator })}
        />
      )}
      {ambiguousDate !== null && (
        <ChoiceField
          label={t('spreadsheets.convention.question', { value: ambiguousDate })}
          options={(['dayFirst', 'monthFirst'] as const).map((value) => ({
            value,
            label: formatDate(parseDateCell(ambiguousDate)[value] ?? ''),
          }))}
          value={conventions.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
    </Card>
  );
}
