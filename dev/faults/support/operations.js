import { insertAt, listIds } from "../../../src/utils/lists";

export const listNoteLines = (note) => note.split("\n").filter(Boolean);

/** What a user does on any device, with a model of what must exist afterwards. */
export const createOperations = (random) => {
  const savedByVisitId = new Map();
  const deletedIds = new Set();
  const openVisitsByDevice = new Map();
  let lineCount = 0;

  const createLine = () => `Observation ${(lineCount += 1)}.`;

  const recordSave = (device, visitId, addedLines = [], addedPhotos = []) => {
    // The visit's own content counts too, because saving a deleted visit copies it to a new id.
    const { note, photos } = device.getVisit(visitId);
    const saved = savedByVisitId.get(visitId) ?? { lines: [], photoIds: [] };
    savedByVisitId.set(visitId, {
      lines: new Set([...saved.lines, ...addedLines, ...listNoteLines(note)]),
      photoIds: new Set([
        ...saved.photoIds,
        ...listIds([...addedPhotos, ...photos]),
      ]),
    });
  };

  const createVisit = async (device) => {
    const note = createLine();
    const photos = await device.importPhotos(random.drawInteger(2));
    const scores = { layout: random.drawInteger(5) + 1 };
    recordSave(
      device,
      await device.createVisit({ note, photos, scores }),
      [note],
      photos,
    );
  };

  const editNote = async (device, visit) => {
    const line = createLine();
    const note = `${visit.note}\n${line}`;
    recordSave(device, await device.actions.updateVisit(visit, { note }), [
      line,
    ]);
  };

  /** Saves the editor that the device opened some operations ago, and opens one on `visit`. */
  const switchEditor = async (device, visit) => {
    if (openVisitsByDevice.has(device))
      await editNote(device, openVisitsByDevice.get(device));
    openVisitsByDevice.set(device, device.getVisit(visit.id) ?? visit);
  };

  const addPhoto = async (device, visit) => {
    const photos = await device.importPhotos(1);
    const visitId = await device.actions.updateVisit(visit, {
      photos: [...visit.photos, ...photos],
    });
    recordSave(device, visitId, [], visitId === visit.id ? photos : []);
  };

  const removePhoto = async (device, visit) => {
    if (visit.photos.length === 0) return;
    const { id } = random.drawItem(visit.photos);
    const photos = visit.photos.filter((photo) => photo.id !== id);
    deletedIds.add(id);
    recordSave(device, await device.actions.updateVisit(visit, { photos }));
  };

  const deleteVisit = (device, { id }) => {
    deletedIds.add(id);
    return device.actions.deleteVisit(id);
  };

  const moveVisit = (device, visit) => {
    const otherIds = listIds(device.listVisits()).filter(
      (id) => id !== visit.id,
    );
    return device.actions.reorderVisits(
      insertAt(otherIds, random.drawInteger(otherIds.length + 1), visit.id),
    );
  };

  const restartApp = (device) => device.restart();

  const weightedOperations = [
    [createVisit, 2],
    [editNote, 6],
    [switchEditor, 2],
    [addPhoto, 4],
    [removePhoto, 2],
    [moveVisit, 2],
    [deleteVisit, 1],
    [restartApp, 1],
  ].flatMap(([operation, weight]) => Array(weight).fill(operation));

  return {
    runRandomOperation: (device) => {
      // Choosing among the top few makes the devices change the same visits.
      const visit = random.drawItem(device.listVisits().slice(0, 4));
      return visit
        ? random.drawItem(weightedOperations)(device, visit)
        : createVisit(device);
    },

    /** Returns the sorted note lines and photo ids of every visit that nobody deleted, by its id. */
    getExpectedVisits: () =>
      Object.fromEntries(
        [...savedByVisitId]
          .filter(([visitId]) => !deletedIds.has(visitId))
          .map(([visitId, { lines, photoIds }]) => [
            visitId,
            {
              lines: [...lines].sort(),
              photoIds: [...photoIds]
                .filter((id) => !deletedIds.has(id))
                .sort(),
            },
          ]),
      ),
  };
};
