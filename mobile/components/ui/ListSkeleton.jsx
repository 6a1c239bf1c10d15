import Card from './Card';
import Column from './Column';
import Row from './Row';
import Skeleton from './Skeleton';
import SkeletonGroup from './SkeletonGroup';

export default function ListSkeleton({ rowCount = 5 }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={56} height={56} radius="field" />
            <Column flex gap="sm">
              <Skeleton width="75%" />
              <Skeleton width="45%" />
            </Column>
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
