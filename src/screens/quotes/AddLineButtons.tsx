import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip } from '@/components/Chip';
import { RefrigerantPicker } from '@/components/RefrigerantPicker';
import { Row } from '@/components/Row';
import { findLastLabourRate } from '@/database/quoteLines';
import type { Part } from '@/domain/part';
import {
  createQuoteLine,
  isLineBlank,
  MAXIMUM_QUOTE_LINE_COUNT,
  type QuoteLine,
  type QuoteLineFields,
} from '@/domain/quote';
import type { System } from '@/domain/system';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { LocalizedError } from '@/i18n/errors';

import { PartPicker } from '../parts/PartPicker';
import type { QuoteEditorState } from './useQuoteEditor';

const LINE_KINDS = ['item', 'labour', 'refrigerant', 'part'] as const;

interface AddLineButtonsProps {
  editor: QuoteEditorState;
  system: System | null;
}

export function AddLineButtons({ editor, system }: AddLineButtonsProps) {
  const { t } = useTranslation();
  const { database } = useServiceContext();
  const [picker, setPicker] = useState<'refrigerant' | 'part' | null>(null);
  const { lines, currency } = editor.draft;
  const closePicker = () => setPicker(null);

  function appendLine(fields: QuoteLineFields) {
    const line = createQuoteLine(database.createId(), fields);
    closePicker();
    editor.changeDraft({ lines: [...lines.filter((other) => !isLineBlank(other)), line] });
    editor.openLine(line.id);
  }

  function appendPart(part: Part) {
    appendLine({
      kind: 'part',
      partId: part.id,
      description: part.code ? `${part.name} (${part.code})` : part.name,
      unitPrice: part.currency === currency ? part.unitPrice : null,
    });
  }

  const addLine = useAction(async (kind: QuoteLine['kind']) => {
    if (!editor.validateFields()) return;
    if (lines.length >= MAXIMUM_QUOTE_LINE_COUNT) {
      const maximum = MAXIMUM_QUOTE_LINE_COUNT;
      throw new LocalizedError(`lines.length reached ${maximum}`, 'quotes.lines.limit', {
        maximum,
      });
    }
    if (kind === 'item') return appendLine({ kind });
    if (kind === 'labour') {
      const unitPrice = await findLastLabourRate(database, currency);
      return appendLine({ kind, description: t('quotes.kind.labour'), unitPrice });
    }
    Keyboard.dismiss();
    setPicker(kind);
  });

  return (
    <>
      <Row wrap gap="sm" style={{ rowGap: 0 }}>
        {LINE_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`quotes.kind.${kind}`)}
            icon="add"
            onPress={() => addLine.run(kind)}
          />
        ))}
      </Row>
      {picker === 'refrigerant' && (
        <RefrigerantPicker
          selectedCode={system?.refrigerantCode ?? null}
          onSelect={(code) =>
            appendLine({ kind: 'refrigerant', description: t('quotes.line.refrigerant', { code }) })
          }
          onSelectUnlisted={() => appendLine({ kind: 'refrigerant' })}
          onClose={closePicker}
        />
      )}
      {picker === 'part' && (
        <PartPicker systemId={system?.id} onSelect={appendPart} onClose={closePicker} />
      )}
    </>
  );
}
