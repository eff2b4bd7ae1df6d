import { parseISO } from "date-fns/parseISO";

import { COLORS } from "../../../src/constants/theme";
import { formatIsoDate } from "../../../src/utils/dates";

const INPUT_STYLE = {
  padding: 16,
  border: `1px solid ${COLORS.stroke.input}`,
  borderRadius: 12,
  font: '18px "Segoe UI"',
};

const Calendar = ({ date, onChange }) => (
  <input
    type="date"
    aria-label="Date"
    defaultValue={formatIsoDate(date)}
    style={INPUT_STYLE}
    onChange={({ target }) => {
      if (target.value) onChange(parseISO(target.value));
    }}
  />
);

export default { isDialog: false, Calendar };
