module.exports = {
  presets: ['babel-preset-expo'],
  // With the field stripped, a release would show the id of a message that the catalog lacks.
  plugins: [['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }]],
};
