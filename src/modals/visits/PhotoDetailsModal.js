import { useState } from "react";
import { View } from "react-native";

import Button from "../../components/controls/Button";
import ChipGroup from "../../components/controls/ChipGroup";
import SwitchRow from "../../components/controls/SwitchRow";
import TextField from "../../components/forms/TextField";
import Sheet from "../../components/layout/Sheet";
import PhotoImage from "../../components/photos/PhotoImage";
import PhotoLabel from "../../components/photos/PhotoLabel";
import RoomChips from "../../components/photos/RoomChips";
import { MAX_CAPTION_LENGTH } from "../../constants/visits";
import ConfirmationModal from "../ConfirmationModal";

/** Edits one photo. Every way of closing it calls `onSave({ room, caption, isCover })`. */
const PhotoDetailsModal = ({ photo, isCover: wasCover, onSave, onRemove }) => {
  const [room, setRoom] = useState(photo.room);
  const [caption, setCaption] = useState(photo.caption);
  const [isCover, setIsCover] = useState(wasCover);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const handleClose = () => onSave({ room, caption: caption.trim(), isCover });

  if (isConfirmingRemoval) {
    return (
      <ConfirmationModal
        title="Remove this photo?"
        message="It will be deleted from this visit."
        confirmLabel="Remove photo"
        onConfirm={onRemove}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    );
  }
  return (
    <Sheet title="Edit photo" onClose={handleClose}>
      <View>
        <PhotoImage photo={photo} size="full" className="h-44 rounded-photo" />
        {isCover ? (
          <PhotoLabel text="Cover" className="absolute left-2 top-2" />
        ) : null}
      </View>
      <ChipGroup label="Room">
        <RoomChips room={room} onChange={setRoom} />
      </ChipGroup>
      <View className="gap-1">
        <TextField
          label="Caption"
          placeholder="What should you remember?"
          value={caption}
          maxLength={MAX_CAPTION_LENGTH}
          characterLimit={MAX_CAPTION_LENGTH}
          enterKeyHint="done"
          onChangeText={setCaption}
        />
        {wasCover ? null : (
          <SwitchRow
            title="Use as cover"
            value={isCover}
            onChange={setIsCover}
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          label="Remove"
          icon="trash-2"
          variant="dangerText"
          className="grow basis-32"
          onPress={() => setIsConfirmingRemoval(true)}
        />
        <Button label="Done" className="grow basis-32" onPress={handleClose} />
      </View>
    </Sheet>
  );
};

export default PhotoDetailsModal;
