import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { CustomerListItem } from '@/database/customerSearch';
import { formatProductName } from '@/domain/system';
import { createStyles, radius, spacing } from '@/theme';

import { SystemDetails } from '../systems/SystemDetails';
import { CustomerAvatar } from './CustomerAvatar';

/** A system that the search matched appears under its customer, and opens directly. */
export function CustomerRow({ customer }: { customer: CustomerListItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { id, name, address, businessType, systemCount, matchedSystem } = customer;
  const summary = [businessType, t('systems.count', { count: systemCount })].filter(Boolean);
  return (
    <>
      <ListRow
        title={name}
        subtitle={address}
        leading={<CustomerAvatar name={name} />}
        trailing={null}
        onPress={() => navigation.navigate('Customer', { customerId: id })}
      >
        <AppText variant="caption" color="textSecondary">
          {summary.join(' · ')}
        </AppText>
      </ListRow>
      {matchedSystem && (
        <View style={styles.match}>
          <ListRow
            title={matchedSystem.label}
            leading={<Icon name="snow" size={20} color="primary" />}
            onPress={() => navigation.navigate('System', { systemId: matchedSystem.id })}
          >
            <SystemDetails values={[formatProductName(matchedSystem), matchedSystem.serial]} />
          </ListRow>
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  match: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
