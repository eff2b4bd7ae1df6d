/** A download stands in for the system's share sheet. */
export default {
  shareCsvFile: async (fileName, content) => {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: "text/csv" }));
    link.download = fileName;
    link.click();
  },
};
