/** A phone runs one copy of an app, so there is nobody to share its storage with. */
export const soleInstance = {
  claim: async () => {},
  takeOver: () => {},
};
