import { useAdapters } from "../../hooks/useServices";
import { openExternalLink } from "../../utils/externalLinks";
import Touchable from "../controls/Touchable";
import Typography from "../display/Typography";

const TermsLink = () => {
  const { apiUrl } = useAdapters();
  return (
    <Touchable
      role="link"
      className="min-h-target justify-center"
      onPress={() => openExternalLink(`${apiUrl}/terms`)}
    >
      <Typography variant="caption" tone="secondary" className="text-center">
        By continuing you accept the{" "}
        <Typography variant="caption" tone="body" className="underline">
          terms of use
        </Typography>
        .
      </Typography>
    </Touchable>
  );
};

export default TermsLink;
