export default { getApkIdentity: async () => null };
