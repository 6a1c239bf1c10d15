import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SIZES } from '../../constants/theme';
import { useDeletionCheck } from '../../hooks/useAccountData';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../lib/errors';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import { confirmAction } from '../ui/confirmAction';
import ListItem from '../ui/ListItem';
import Notice from '../ui/Notice';
import QueryView from '../ui/QueryView';
import Skeleton from '../ui/Skeleton';
import Text from '../ui/Text';

const CONSEQUENCE_ICONS = {
  erased: 'trash-outline',
  closed: 'close-circle-outline',
  kept: 'receipt-outline',
};

// The screen on which each problem is resolved.
const PROBLEM_ROUTES = {
  deletionOrderOpen: '/orders',
  deletionReturnOpen: '/orders',
  deletionRefundDue: '/orders',
  deletionStoreOrderOpen: '/seller/orders',
  deletionStoreReturnOpen: '/seller/returns',
  deletionFundsPending: '/seller/money',
  deletionStoreOwed: '/seller/money',
  deletionStoreOwes: '/seller/money',
  deletionCommissionPending: '/earn',
  deletionEarningsOwed: '/earn',
};

function ProblemList({ problems }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Text variant="bodyStrong">{t('accountData.deletion.notYet')}</Text>
      {problems.map((problem) => (
        <Notice
          key={problem.reason}
          tone="waiting"
          message={getErrorMessage(problem)}
          actionLabel={PROBLEM_ROUTES[problem.reason] && t('accountData.deletion.view')}
          onAction={() => router.push(PROBLEM_ROUTES[problem.reason])}
        />
      ))}
    </Column>
  );
}

function DeleteButton({ waivedAmount, onDelete }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t(`accountData.confirm.${waivedAmount > 0 ? 'waiverTitle' : 'title'}`, {
        waivedAmount,
      }),
      message: t('accountData.confirm.message'),
      confirmLabel: t('accountData.confirm.action'),
      cancelLabel: t('accountData.confirm.keep'),
      isDestructive: true,
    });
    if (isConfirmed) onDelete({ waivedAmount });
  }

  return (
    <Button
      variant="danger"
      label={t('accountData.deletion.action')}
      disabled={!isOnline}
      onPress={confirmDeletion}
    />
  );
}

function DeletionStep({ problems, onDelete }) {
  if (problems.some(({ isWaivable }) => !isWaivable)) return <ProblemList problems={problems} />;
  const [smallBalance] = problems;
  return (
    <>
      {smallBalance && <Notice tone="waiting" message={getErrorMessage(smallBalance)} />}
      <DeleteButton waivedAmount={smallBalance?.amount ?? 0} onDelete={onDelete} />
    </>
  );
}

export default function DeletionCard({ onDelete }) {
  const { t } = useTranslation();
  const query = useDeletionCheck();
  return (
    <Card gap="md">
      <Text variant="heading">{t('accountData.deletion.title')}</Text>
      <Column gap="xs">
        {Object.entries(CONSEQUENCE_ICONS).map(([name, icon]) => (
          <ListItem
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`accountData.deletion.${name}.title`)}
            subtitle={t(`accountData.deletion.${name}.message`)}
          />
        ))}
      </Column>
      <QueryView query={query} skeleton={<Skeleton height={SIZES.button} radius="button" />}>
        {({ problems }) => <DeletionStep problems={problems} onDelete={onDelete} />}
      </QueryView>
    </Card>
  );
}
