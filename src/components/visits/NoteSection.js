import Typography from "../display/Typography";
import Section from "../layout/Section";

const NoteSection = ({ note, emptyMessage, ...sectionProps }) => (
  <Section {...sectionProps}>
    <Typography selectable tone={note ? "body" : "secondary"}>
      {note || emptyMessage}
    </Typography>
  </Section>
);

export default NoteSection;
