// Expo's command line, kept from reaching beyond this computer.
const os = require('node:os');

process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
process.env.EXPO_UNSTABLE_HEADLESS = '1';
// With any interface listed, `expo start` probes for a LAN route even under --localhost.
os.networkInterfaces = () => ({});

require('expo/bin/cli');
