import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import type { VisitEntry } from '@/domain/visit';
import type { IconName, Tone } from '@/theme';

const APPEARANCES: Record<VisitEntry['status'], { icon: IconName; tone: Tone }> = {
  pending: { icon: 'ellipse-outline', tone: 'neutral' },
  inProgress: { icon: 'play', tone: 'info' },
  done: { icon: 'checkmark', tone: 'success' },
  skipped: { icon: 'play-skip-forward', tone: 'warning' },
};

interface VisitEntryRowProps {
  entry: VisitEntry;
  onOpen?(): void;
  onSkip?(): void;
}

export function VisitEntryRow({ entry, onOpen, onSkip }: VisitEntryRowProps) {
  const { systemLabel, status, skipReason } = entry;
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Stack grow>
        <ListRow
          title={systemLabel}
          subtitle={[t(`visits.status.${status}`), skipReason].filter(Boolean).join(' · ')}
          {...APPEARANCES[status]}
          trailing={onSkip ? null : undefined}
          onPress={onOpen}
        />
      </Stack>
      {onSkip && (
        <IconButton
          icon="play-skip-forward-outline"
          label={t('visits.skip.system', { system: systemLabel })}
          onPress={onSkip}
        />
      )}
    </Row>
  );
}
