import QueryContent from "../../components/feedback/QueryContent";
import Screen from "../../components/layout/Screen";
import ScrollContent from "../../components/layout/ScrollContent";
import StackHeader from "../../components/layout/StackHeader";
import InvitationCard from "../../components/partnership/InvitationCard";
import PartnerAccessList from "../../components/partnership/PartnerAccessList";
import PartnerHeading from "../../components/partnership/PartnerHeading";
import { usePartnership } from "../../hooks/partnership/usePartnership";

import InvitationActions from "./InvitationActions";
import PartnerActions from "./PartnerActions";

const renderActions = ({ partner, invitation }) =>
  partner ? (
    <PartnerActions partner={partner} />
  ) : (
    <InvitationActions hasInvitation={invitation !== null} />
  );

const PartnershipScreen = () => {
  const query = usePartnership();
  return (
    <Screen
      header={<StackHeader title="Partner" />}
      actions={query.data ? renderActions(query.data) : null}
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query}>
          {({ partner, invitation }) => (
            <>
              {invitation ? (
                <InvitationCard invitation={invitation} />
              ) : (
                <PartnerHeading partner={partner} />
              )}
              <PartnerAccessList />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
};

export default PartnershipScreen;
