import { useQuery } from "@tanstack/react-query";

import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useApiMutation } from "../useApiMutation";
import { useServices } from "../useServices";

const addPhotoUrls = (visit) => ({
  ...visit,
  photos: visit.photos.map((photo) => ({
    ...photo,
    url: `/partnership/photos/${photo.id}`,
  })),
});

// Ranking by the mean score needs every page.
const fetchPartnerVisits = async (api, signal) => {
  const visits = [];
  let cursor = null;
  do {
    const page = await api.listPartnerVisits({ cursor, signal });
    visits.push(...page.results.map(addPhotoUrls));
    cursor = page.next;
  } while (cursor);
  return visits;
};

/** Queries `{ partner, invitation, partnerVisits }`. `partner` also has a `firstName`. */
export const usePartnership = (queryOptions) => {
  const { api } = useServices();
  return useQuery({
    queryKey: [QUERY_SCOPES.partnership],
    queryFn: async ({ signal }) => {
      const { partner, invitation } = await api.getPartnership(signal);
      if (!partner) return { partner, invitation, partnerVisits: [] };
      return {
        partner: { ...partner, firstName: partner.displayName.split(" ")[0] },
        invitation,
        partnerVisits: await fetchPartnerVisits(api, signal),
      };
    },
    ...queryOptions,
  });
};

const usePartnershipMutation = (mutationFn) =>
  useApiMutation({ mutationFn, invalidatedScopes: [QUERY_SCOPES.partnership] });

export const useCreateInvitation = () =>
  usePartnershipMutation(useServices().api.createInvitation);

export const useCancelInvitation = () =>
  usePartnershipMutation(useServices().api.cancelInvitation);

export const useAcceptInvitation = () =>
  usePartnershipMutation(useServices().api.acceptInvitation);

export const useEndPartnership = () =>
  usePartnershipMutation(useServices().api.endPartnership);

export const useRevealPartnerScores = () =>
  usePartnershipMutation(useServices().api.revealPartnerScores);
