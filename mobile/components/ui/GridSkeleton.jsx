import Card from './Card';
import Column from './Column';
import Row from './Row';
import Skeleton from './Skeleton';
import SkeletonGroup from './SkeletonGroup';

export default function GridSkeleton({ columnCount = 2, rowCount = 2 }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Row key={rowIndex} gap="md">
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Column key={columnIndex} flex>
              <Card padded={false} gap="none">
                <Skeleton height={136} radius="none" />
                <Column gap="sm" padding="md">
                  <Skeleton />
                  <Skeleton width="55%" />
                </Column>
              </Card>
            </Column>
          ))}
        </Row>
      ))}
    </SkeletonGroup>
  );
}
