import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { Stack } from '@/components/Stack';
import { deletePart, findPart } from '@/database/parts';
import { listStockMovements } from '@/database/stockMovements';
import type { Part } from '@/domain/part';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useServiceContext } from '@/hooks/useServiceContext';
import type { ScreenProps } from '@/routes';
import { showChoice, showConfirm } from '@/stores/dialogStore';

import { PartSummaryCard } from './PartSummaryCard';
import { PartSystemsCard } from './PartSystemsCard';
import { StockButtons } from './StockButtons';
import { StockMovementRow } from './StockMovementRow';

export function PartScreen({ navigation, route }: ScreenProps<'Part'>) {
  const { partId } = route.params;
  const { t } = useTranslation();
  const { database } = useServiceContext();
  const query = useDatabaseQuery(['part', partId], (session) => findPart(session, partId));
  const movements = usePagedQuery(['stockMovements', partId], (session, page) =>
    listStockMovements(session, partId, page),
  );

  async function confirmDeletion({ name }: Part) {
    const isConfirmed = await showConfirm({
      title: t('parts.deletion.title', { name }),
      message: t('parts.deletion.message'),
      icon: 'trash',
      tone: 'danger',
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePart(database, partId);
    navigation.goBack();
  }

  const showActions = useAction(async (part: Part) => {
    const choice = await showChoice({
      title: part.name,
      choices: [
        { value: 'edit', label: t('common.edit'), icon: 'create' },
        { value: 'delete', label: t('common.delete'), icon: 'trash', isDestructive: true },
      ],
    });
    if (choice === 'edit') navigation.navigate('PartEditor', { partId });
    if (choice === 'delete') await confirmDeletion(part);
  });

  return (
    <QueryScreen title={t('parts.title')} query={query}>
      {(part) => (
        <Screen
          title={part.name}
          subtitle={part.code}
          isScrollable={false}
          actions={
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.moreActions')}
              variant="header"
              onPress={() => showActions.run(part)}
            />
          }
          footer={<StockButtons part={part} />}
        >
          <PagedList
            query={movements}
            renderRow={(movement) => <StockMovementRow movement={movement} />}
            header={
              <Stack gap="md">
                <PartSummaryCard part={part} />
                <PartSystemsCard partId={partId} />
                <SectionTitle title={t('parts.movements.title')} />
              </Stack>
            }
            emptyState={
              <Card>
                <AppText variant="caption" color="textSecondary">
                  {t('parts.movements.empty')}
                </AppText>
              </Card>
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
