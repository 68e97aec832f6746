test.each([
  ['http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:4000'],
  ['assets://index.android.bundle', 'http://localhost:4000'],
])('code loaded from %s looks for the server at %s', (scriptURL, expected) => {
  jest.isolateModules(() => {
    require('react-native').NativeModules.SourceCode.getConstants = () => ({ scriptURL });
    expect(require('./server').SERVER_URL).toBe(expected);
  });
});
