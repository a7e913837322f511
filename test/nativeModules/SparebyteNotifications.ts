export default { setMuteRules: async () => undefined, readEvents: async () => [] };
