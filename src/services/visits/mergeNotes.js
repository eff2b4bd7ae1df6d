const countCommonLines = (lines, otherLines) => {
  const index = lines.findIndex(
    (line, lineIndex) => line !== otherLines[lineIndex],
  );
  return index === -1 ? lines.length : index;
};

/** Returns `text` without the lines that `otherText` also starts or ends with. */
const trimCommonLines = (text, otherText) => {
  const lines = text.split("\n");
  const otherLines = otherText.split("\n");
  const leadingCount = countCommonLines(lines, otherLines);
  const trailingCount = countCommonLines(
    lines.slice(leadingCount).reverse(),
    otherLines.slice(leadingCount).reverse(),
  );
  return lines.slice(leadingCount, lines.length - trailingCount).join("\n");
};

/** Keeps both texts of a note that changed on both sides: `remote`, then what `local` adds. */
export const mergeNotes = ({ base, local, remote }) => {
  if (local.includes(remote)) return local;
  if (remote.includes(local)) return remote;
  const addedText = trimCommonLines(local, base || remote).trim();
  return addedText ? `${remote}\n\n${addedText}` : remote;
};
