import Skeleton from "./Skeleton";
import SkeletonRow from "./SkeletonRow";

const RowListSkeleton = ({ rowCount = 6 }) => (
  <Skeleton className="gap-6 py-3">
    {Array.from({ length: rowCount }, (_, index) => (
      <SkeletonRow key={index} />
    ))}
  </Skeleton>
);

export default RowListSkeleton;
