import Card from './Card';
import Skeleton from './Skeleton';
import SkeletonGroup from './SkeletonGroup';

export default function DetailSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={180} radius="card" />
      <Card gap="md">
        <Skeleton width="70%" height={22} />
        <Skeleton width="40%" />
      </Card>
      <Card gap="md">
        <Skeleton />
        <Skeleton />
        <Skeleton width="60%" />
      </Card>
    </SkeletonGroup>
  );
}
