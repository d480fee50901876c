// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { expoExport } from './build-web.js';

// The Hermes compiler in React Native's package does not run on every processor.
expoExport('--platform ios --platform android --no-bytecode --output-dir dist/native');
