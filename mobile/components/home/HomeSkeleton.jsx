import { DEFAULT_CATEGORIES } from '@fyeka/domain/categories';

import Column from '../ui/Column';
import GridSkeleton from '../ui/GridSkeleton';
import Row from '../ui/Row';
import Skeleton from '../ui/Skeleton';
import SkeletonGroup from '../ui/SkeletonGroup';

export default function HomeSkeleton() {
  return (
    <>
      <SkeletonGroup>
        <Row gap="md">
          {DEFAULT_CATEGORIES.map(({ id }) => (
            <Column key={id} flex>
              <Skeleton height={58} radius="card" />
            </Column>
          ))}
        </Row>
        <Skeleton width="45%" height={24} />
      </SkeletonGroup>
      <GridSkeleton />
    </>
  );
}
