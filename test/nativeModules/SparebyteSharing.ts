export default { getMimeType: () => null };
