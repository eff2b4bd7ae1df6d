import { useState } from "react";

import Typography from "../../components/display/Typography";
import EmptyState from "../../components/feedback/EmptyState";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import StackHeader from "../../components/layout/StackHeader";
import ShareLinkCard from "../../components/sharing/ShareLinkCard";
import { useShareLinks } from "../../hooks/sharing/useShareLinks";
import { useOpenMapAction } from "../../hooks/useOpenMapAction";
import RevokeLinkModal from "../../modals/sharing/RevokeLinkModal";

const getLinkToken = (link) => link.token;

const ShareLinkListScreen = () => {
  const openMapAction = useOpenMapAction();
  const linksQuery = useShareLinks();
  const [linkToRevoke, setLinkToRevoke] = useState(null);

  return (
    <Screen header={<StackHeader title="Shared links" />}>
      <PagedList
        query={linksQuery}
        keyExtractor={getLinkToken}
        header={
          linksQuery.data?.length > 0 ? (
            <Typography variant="small" tone="secondary" className="mb-4">
              Anyone who has one of these links can open it. Revoke a link to
              turn it off.
            </Typography>
          ) : null
        }
        renderItem={(link) => (
          <ShareLinkCard link={link} onRevoke={setLinkToRevoke} />
        )}
        emptyState={
          <EmptyState
            icon="link"
            title="No shared links"
            message="Tap Share on a visit, home or review. Its link stays here, so you can turn it off later."
            action={openMapAction}
          />
        }
      />
      {linkToRevoke ? (
        <RevokeLinkModal
          link={linkToRevoke}
          onClose={() => setLinkToRevoke(null)}
        />
      ) : null}
    </Screen>
  );
};

export default ShareLinkListScreen;
