import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { IconBox } from '@/components/IconBox';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';

interface UnknownCodeCardProps {
  code: string;
  onCreatePart(): void;
  onChoosePart(): void;
  onDismiss(): void;
}

/** Not a dialog: a label often has a second code beside the known one, which must not block. */
export function UnknownCodeCard(props: UnknownCodeCardProps) {
  const { code, onCreatePart, onChoosePart, onDismiss } = props;
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <IconBox icon="help" tone="warning" />
        <Stack grow aria-live="polite">
          <AppText variant="cardTitle" role="heading">
            {t('scanner.unknown.title')}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {code}
          </AppText>
        </Stack>
        <IconButton
          icon="close"
          label={t('common.close')}
          variant="plain"
          color="textSecondary"
          onPress={onDismiss}
        />
      </Row>
      <Columns minimumWidth={120}>
        <Button label={t('scanner.unknown.create')} variant="secondary" onPress={onCreatePart} />
        <Button label={t('scanner.unknown.choose')} variant="secondary" onPress={onChoosePart} />
      </Columns>
    </Card>
  );
}
