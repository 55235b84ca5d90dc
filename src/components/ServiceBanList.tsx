import { useTranslation } from 'react-i18next';

import { addCalendarDays } from '@/domain/calendarDate';
import { listServiceBans, type ServiceBan } from '@/domain/serviceBans';
import { useToday } from '@/hooks/useToday';
import type { Translate } from '@/i18n';
import type { Formats } from '@/i18n/formats';
import { useFormats } from '@/stores/profileStore';

import { Notice } from './Notice';
import { Stack } from './Stack';

function describeException(ban: ServiceBan, t: Translate, formats: Formats): string {
  if (!ban.allowsReclaimedGas) return t('fgas.ban.reclaimedBanned');
  if (ban.exceptionEndDate === null) return t('fgas.ban.reclaimedAllowed');
  const lastDate = addCalendarDays(ban.exceptionEndDate, -1);
  return t('fgas.ban.reclaimedUntil', { date: formats.formatDate(lastDate) });
}

function describeBan(ban: ServiceBan, t: Translate, formats: Formats): string {
  if (ban.startDate === null) return t('fgas.ban.ozone');
  const date = formats.formatDate(ban.startDate);
  const sentences = [
    t(ban.isInForce ? 'fgas.ban.since' : 'fgas.ban.from', { date }),
    describeException(ban, t, formats),
  ];
  if (ban.scope !== 'airConditioning') sentences.push(t('fgas.ban.exclusions'));
  return sentences.join(' ');
}

interface ServiceBanListProps {
  refrigerantCode: string;
  customGwp?: number | null;
}

/** Every servicing ban that could apply to a gas, by equipment type. Empty if there is none. */
export function ServiceBanList({ refrigerantCode, customGwp }: ServiceBanListProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const bans = listServiceBans({ refrigerantCode, customGwp, date: useToday() });
  if (bans.length === 0) return null;
  return (
    <Stack gap="sm">
      {bans.map((ban) => (
        <Notice
          key={ban.scope}
          tone={ban.isInForce ? 'warning' : 'info'}
          icon={ban.isInForce ? 'ban' : 'time'}
          title={t(`fgas.ban.scope.${ban.scope}`)}
          message={describeBan(ban, t, formats)}
        />
      ))}
    </Stack>
  );
}
