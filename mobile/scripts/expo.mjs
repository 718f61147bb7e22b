// Runs Expo's CLI without its calls home. A script, because shells differ in how they set variables.
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';

await import('expo/bin/cli');
