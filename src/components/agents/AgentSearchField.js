import { useState } from "react";
import { useDebouncedCallback } from "use-debounce";

import SearchField from "../forms/SearchField";

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 200;

/** Calls `onSearch` with the trimmed text when typing pauses. */
const AgentSearchField = ({ onSearch }) => {
  const [text, setText] = useState("");
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);

  const handleChangeText = (newText) => {
    setText(newText);
    scheduleSearch(newText.trim());
  };

  return (
    <SearchField
      placeholder="Name or brokerage"
      value={text}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="words"
      className="mx-gutter my-2"
      onChangeText={handleChangeText}
    />
  );
};

export default AgentSearchField;
