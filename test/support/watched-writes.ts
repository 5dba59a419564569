/** Calls `before` with the arguments ahead of each of `methods`. It may throw, or hold the call back. */
export const watched = (target, methods, before) =>
  new Proxy(target, {
    get: (_, name) =>
      methods.includes(name)
        ? async (...args) => {
            await before(...args);
            return target[name](...args);
          }
        : target[name],
  });

/** An RxDB storage that calls `beforeWrite` with the table's name ahead of each write. */
export const watchedStorage = (storage, beforeWrite) => ({
  ...storage,
  createStorageInstance: async (params) =>
    watched(await storage.createStorageInstance(params), ['bulkWrite'], () =>
      beforeWrite(params.collectionName),
    ),
});
