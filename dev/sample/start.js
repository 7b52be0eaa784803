process.env.EXPO_PUBLIC_SAMPLE = '1';
require('../../tools/offlineExpo');
