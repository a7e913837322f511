export default { setMutedPackages: async () => undefined, readEvents: async () => [] };
