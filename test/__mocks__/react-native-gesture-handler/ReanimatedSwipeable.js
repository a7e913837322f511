// Metro loads this source. Jest would load the CommonJS build, in which Babel misses the worklets.
module.exports = require('react-native-gesture-handler/src/components/ReanimatedSwipeable');
