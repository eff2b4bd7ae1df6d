import { useContactEmail } from "../../hooks/account/useContactEmail";
import { useAdapters } from "../../hooks/useServices";
import { openExternalLink } from "../../utils/externalLinks";
import ListRow from "../controls/ListRow";
import Icon from "../display/Icon";

import MenuSection from "./MenuSection";

const LinkRow = ({ url, ...rowProps }) => (
  <ListRow
    {...rowProps}
    hasChevron={false}
    trailing={<Icon name="arrow-up-right" size={18} tone="secondary" />}
    onPress={() => openExternalLink(url)}
  />
);

const AboutSection = () => {
  const { apiUrl } = useAdapters();
  const contactEmail = useContactEmail();
  return (
    <MenuSection title="About">
      <LinkRow icon="file-text" title="Terms of use" url={`${apiUrl}/terms`} />
      <LinkRow icon="shield" title="Privacy" url={`${apiUrl}/privacy`} />
      {contactEmail ? (
        <LinkRow
          icon="mail"
          title="Contact us"
          subtitle={contactEmail}
          url={`mailto:${contactEmail}`}
        />
      ) : null}
    </MenuSection>
  );
};

export default AboutSection;
