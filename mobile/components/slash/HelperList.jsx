import { formatMoney } from '@fyeka/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COLORS, RADIUS } from '../../constants/theme';
import { formatTimeAgo } from '../../lib/dates';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import ListItem from '../ui/ListItem';
import ListSkeleton from '../ui/ListSkeleton';
import QueryView from '../ui/QueryView';
import Row from '../ui/Row';
import SectionHeader from '../ui/SectionHeader';
import Text from '../ui/Text';

const AVATAR_SIZE = 40;

function CutRow({ cut }) {
  const { t } = useTranslation();
  const name = cut.firstName || t('slash.unnamedFriend');
  return (
    <ListItem
      leading={<Avatar name={name} size={AVATAR_SIZE} />}
      title={name}
      subtitle={formatTimeAgo(cut.createdAt)}
      numberOfLines={1}
      trailing={
        <Text variant="bodyStrong" color="slash">
          {formatMoney(-cut.amount)}
        </Text>
      }
    />
  );
}

function NextCutRow({ amount }) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Column align="center" justify="center" style={styles.emptyAvatar}>
        <Icon name="add" color="brand" />
      </Column>
      <Text color="secondary" flex>
        {t('slash.nextCut', { amount })}
      </Text>
    </Row>
  );
}

/** `query` holds the campaign's cuts. `nextCutAmount` is null once no one can cut. */
export default function HelperList({ query, nextCutAmount }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('slash.helpers')} />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(cuts) => (
          <Card>
            {cuts.map((cut) => (
              <CutRow key={cut.id} cut={cut} />
            ))}
            {nextCutAmount !== null && <NextCutRow amount={nextCutAmount} />}
          </Card>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  emptyAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.secondary,
    borderRadius: RADIUS.round,
  },
});
