import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import SectionHeader from '../ui/SectionHeader';
import Text from '../ui/Text';

const INITIAL_ITEM_COUNT = 8;
const PAGE_SIZE = 50;

/** Lists `items`, each `{ title, message }`, a page at a time. `totalCount` may exceed their number. */
export default function ReportSection({
  title,
  items,
  totalCount = items.length,
  messageColor = 'secondary',
}) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  if (items.length === 0) return null;
  const hasHiddenItems = visibleCount < items.length;

  return (
    <>
      <SectionHeader title={title} />
      <Card>
        {items.slice(0, visibleCount).map((item, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Column gap="xxs">
              <Text variant="bodyStrong">{item.title}</Text>
              <Text color={messageColor}>{item.message}</Text>
            </Column>
          </Fragment>
        ))}
        {hasHiddenItems && (
          <Button
            variant="link"
            label={t('listingImport.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        {!hasHiddenItems && totalCount > items.length && (
          <Text color="secondary" align="center">
            {t('listingImport.unlisted', { unlistedCount: totalCount - items.length })}
          </Text>
        )}
      </Card>
    </>
  );
}
