import { REJECTED_LICENCE_TEXT } from "../../constants/licenceMessages";
import { useUser } from "../../hooks/useUser";
import Notice from "../display/Notice";

const UnverifiedAgentNotice = () => {
  const { isLicenceRejected } = useUser().agentProfile;

  return isLicenceRejected ? (
    <Notice icon="x-circle" tone="danger" {...REJECTED_LICENCE_TEXT} />
  ) : (
    <Notice
      icon="shield"
      tone="rating"
      title="We're checking your license"
      message="Once it's verified, you can claim listings and answer concerns."
    />
  );
};

export default UnverifiedAgentNotice;
