import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ContactButtons } from '@/components/ContactButtons';
import { Divider } from '@/components/Divider';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import type { CalendarDate } from '@/domain/calendarDate';
import type { DueGroup } from '@/domain/dueItem';
import { sizes, spacing } from '@/theme';

import { VisitButton } from '../visits/VisitButton';
import { DueItemRow } from './DueItemRow';

const COLLAPSED_ROW_COUNT = 3;

export function DueGroupCard({ group, today }: { group: DueGroup; today: CalendarDate }) {
  const { id, name, address, phone, openingHours, accessNotes, items } = group;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [id]);

  // The toggle takes a row itself, so hiding a single row would save nothing.
  const isCollapsible = items.length > COLLAPSED_ROW_COUNT + 1;
  const visibleItems = isCollapsible && !isExpanded ? items.slice(0, COLLAPSED_ROW_COUNT) : items;
  const dueSystemIds = new Set(items.filter((item) => item.planId).map((item) => item.systemId));
  const details = [address, openingHours && t('today.openingHours', { openingHours }), accessNotes];

  return (
    <Card style={{ gap: 0, paddingBottom: spacing.xs }}>
      <Row style={styles.header}>
        <Touchable
          onPress={() => navigation.navigate('Customer', { customerId: id })}
          style={styles.customer}
        >
          <AppText variant="cardTitle">{name}</AppText>
          {details.filter(Boolean).map((detail, index) => (
            <AppText key={index} variant="caption" color="textSecondary" numberOfLines={4}>
              {detail}
            </AppText>
          ))}
        </Touchable>
        <ContactButtons name={name} phone={phone} address={address} />
      </Row>
      {visibleItems.map((item) => (
        <Fragment key={item.id}>
          <Divider />
          <DueItemRow item={item} today={today} />
        </Fragment>
      ))}
      {isCollapsible && (
        <>
          <Divider />
          <Button
            variant="text"
            label={isExpanded ? t('today.showFewer') : t('today.showAll', { total: items.length })}
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </>
      )}
      <VisitButton customerId={id} dueSystemIds={[...dueSystemIds]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  customer: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', gap: 1 },
});
