import { randomUUID } from "node:crypto";

import { JPEG_BYTES } from "../adapters/photoFiles";
import { buildProperty } from "../factories/properties";
import { buildPhoto, buildVisit } from "../factories/visits";

import { buildPage, findById, omitById } from "./responses";

const addVersion = (visit, changes, mutationId = randomUUID()) =>
  Object.assign(visit, changes, {
    version: visit.version + 1,
    mutationIds: [...visit.mutationIds, mutationId],
  });

export const createVisitRoutes = (data) => {
  const initialVisits = data.visits ?? [];
  data.visits = initialVisits
    .filter((visit) => visit.syncState !== "local")
    .map((visit) => ({ ...visit }));
  data.deletedVisitIds ??= [];

  const findProperty = (id) =>
    [
      ...initialVisits.map((visit) => visit.property),
      ...(data.properties ?? []),
    ].find((property) => property.id === id) ?? buildProperty({ id });

  return {
    "GET /visits/manifest": () => ({
      visits: data.visits.map(({ id, version, mutationIds }) => ({
        id,
        version,
        mutationId: mutationIds.at(-1),
      })),
      deletedVisitIds: data.deletedVisitIds,
      deletedPhotoIds: [],
    }),
    "GET /visits": ({ query }) =>
      buildPage(data.visits.filter(({ id }) => query.ids.includes(id))),
    "POST /visits": ({
      body: { mutationId, propertyId, photoLabels, ...fields },
    }) => {
      if (!data.visits.some(({ id }) => id === fields.id)) {
        data.visits.splice(
          fields.rank - 1,
          0,
          buildVisit({ id: fields.id, version: 0, mutationIds: [] }),
        );
      }
      const visit = findById(data.visits, fields.id);
      const photos = visit.photos.map((photo) => ({
        ...photo,
        ...photoLabels.find(({ id }) => id === photo.id),
      }));
      return addVersion(
        visit,
        { ...fields, photos, property: findProperty(propertyId) },
        mutationId,
      );
    },
    "DELETE /visits/:id": ({ params }) => {
      data.visits = omitById(data.visits, params.id);
    },
    "PUT /visits/order": ({ body: { visitIds } }) => {
      data.visits.sort(
        (left, right) => visitIds.indexOf(left.id) - visitIds.indexOf(right.id),
      );
    },
    "POST /photos": ({ body }) => {
      const { visitId, file, ...fields } = Object.fromEntries(body);
      const visit = findById(data.visits, visitId);
      const photo = buildPhoto(fields);
      addVersion(visit, { photos: [...visit.photos, photo] });
      return photo;
    },
    "GET /photos/:id": () => JPEG_BYTES,
    "DELETE /photos/:id": ({ params }) => {
      const visit = data.visits.find(({ photos }) =>
        photos.some(({ id }) => id === params.id),
      );
      if (visit)
        addVersion(visit, {
          photos: omitById(visit.photos, params.id),
        });
    },
  };
};
