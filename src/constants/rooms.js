/** The values of a photo's `room`, in the order of a walkthrough. An unlabeled photo has "". */
export const ROOM_LABELS = {
  exterior: "Exterior",
  living: "Living",
  kitchen: "Kitchen",
  dining: "Dining",
  bedroom: "Bedroom",
  bathroom: "Bathroom",
  basement: "Basement",
  garage: "Garage",
  yard: "Yard",
  view: "View",
};
