import { ROOM_LABELS } from "../../constants/rooms";
import Chip from "../controls/Chip";

/** One chip for each room. Pressing the selected chip clears it. */
const RoomChips = ({ room, onChange, isOnMedia }) =>
  Object.entries(ROOM_LABELS).map(([key, label]) => (
    <Chip
      key={key}
      label={label}
      isSelected={key === room}
      isOnMedia={isOnMedia}
      onPress={() => onChange(key === room ? "" : key)}
    />
  ));

export default RoomChips;
