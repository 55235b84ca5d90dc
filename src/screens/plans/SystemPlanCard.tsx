import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconBox } from '@/components/IconBox';
import { LeakCheckSummary } from '@/components/LeakCheckSummary';
import { Notice } from '@/components/Notice';
import { QueryCard } from '@/components/QueryCard';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { findPlanBySystem } from '@/database/plans';
import type { System } from '@/domain/system';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRequirePro } from '@/hooks/useRequirePro';
import { useToday } from '@/hooks/useToday';
import { useFormats, useIsPro, useProfile } from '@/stores/profileStore';
import { sizes, spacing } from '@/theme';

import { describePlanStatus } from './planStatus';

export function SystemPlanCard({ system }: { system: System }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const today = useToday();
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const { showsStatutoryDates } = useProfile();
  const query = useDatabaseQuery(['systemPlan', system.id], (session) =>
    findPlanBySystem(session, system.id),
  );
  const openEditor = useAction(async () => {
    if (await requirePro('plans')) navigation.navigate('PlanEditor', { systemId: system.id });
  });

  return (
    <QueryCard title={t('plans.title')} query={query}>
      {(plan) => {
        const status = describePlanStatus(plan, { t, formats, today, showsStatutoryDates });
        const needsManualInterval = plan?.mode === 'fgas' && plan.statutoryIntervalMonths === null;
        return (
          <Card>
            <Touchable accessibilityHint={t('plans.card.openHint')} onPress={openEditor.run}>
              <Row style={{ minHeight: sizes.touchTarget }}>
                <IconBox icon={status.icon} tone={status.tone} />
                <Stack grow>
                  <AppText variant="cardTitle">{status.title}</AppText>
                  {status.lines.map((line) => (
                    <AppText key={line} variant="caption" color="textSecondary">
                      {line}
                    </AppText>
                  ))}
                  {!plan && !isPro && (
                    <Row style={{ marginTop: spacing.xs }}>
                      <Badge tone="primary" icon="lock-closed" label={t('common.pro')} />
                    </Row>
                  )}
                </Stack>
                <Icon name="chevron-forward" size={18} color="textSecondary" />
              </Row>
            </Touchable>
            {plan && !isPro && <Notice icon="lock-closed" message={t('plans.card.locked')} />}
            {needsManualInterval && isPro && (
              <Notice tone="warning" message={t('plans.card.runsOnLastInterval')} />
            )}
            <LeakCheckSummary input={system} />
          </Card>
        );
      }}
    </QueryCard>
  );
}
