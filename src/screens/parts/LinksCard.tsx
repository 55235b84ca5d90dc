import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { QueryCard } from '@/components/QueryCard';
import { UnlinkableRow } from '@/components/UnlinkableRow';
import type { QueryState } from '@/hooks/useDatabaseQuery';

const COLLAPSED_ROW_COUNT = 4;

interface LinksCardProps<Item> {
  title: string;
  emptyMessage: string;
  linkLabel: string;
  query: QueryState<Item[]>;
  getName(item: Item): string;
  renderRow(item: Item): ReactElement;
  onLink(): void;
  onUnlink(item: Item): void;
}

/** One side of the links between parts and systems. */
export function LinksCard<Item extends { id: string }>(props: LinksCardProps<Item>) {
  const { title, emptyMessage, linkLabel, query, getName, renderRow, onLink, onUnlink } = props;
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const linkButton = <IconButton icon="add" label={linkLabel} variant="plain" onPress={onLink} />;

  function renderCard(items: Item[]) {
    if (items.length === 0) {
      return (
        <Card title={title} action={linkButton}>
          <AppText variant="caption" color="textSecondary">
            {emptyMessage}
          </AppText>
        </Card>
      );
    }
    const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
    return (
      <ListCard title={title} action={linkButton}>
        {visibleItems.map((item) => (
          <UnlinkableRow key={item.id} name={getName(item)} onUnlink={() => onUnlink(item)}>
            {renderRow(item)}
          </UnlinkableRow>
        ))}
        {visibleItems.length < items.length && (
          <Button
            label={t('parts.links.showAll', { total: items.length })}
            variant="text"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    );
  }

  return (
    <QueryCard title={title} query={query}>
      {renderCard}
    </QueryCard>
  );
}
