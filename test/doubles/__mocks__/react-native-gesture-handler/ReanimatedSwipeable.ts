// Metro takes the source. Jest would take the compiled file, whose callbacks cannot become worklets.
module.exports = jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable');
