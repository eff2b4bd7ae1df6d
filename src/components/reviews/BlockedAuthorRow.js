import { useDeleteBlock } from "../../hooks/reviews/useModeration";
import { formatDate } from "../../utils/dates";
import Button from "../controls/Button";
import ListRow from "../controls/ListRow";
import Avatar from "../display/Avatar";

const BlockedAuthorRow = ({ block }) => {
  const deleteBlock = useDeleteBlock();
  return (
    <ListRow
      title={block.authorName}
      subtitle={`Blocked ${formatDate(block.createdAt)}`}
      leading={<Avatar name={block.authorName} />}
      hasDivider
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${block.authorName}`}
          variant="secondary"
          isCompact
          isLoading={deleteBlock.isPending}
          onPress={() => deleteBlock.mutate(block.id)}
        />
      }
    />
  );
};

export default BlockedAuthorRow;
