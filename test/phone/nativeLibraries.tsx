// Import this before the app. It swaps each library that has native code for a stand-in, written
// from what that library's source does on a phone.

import './feedback';
import './frames';
import './gestures';
import './screen';
import './storage';

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-font', () => ({ __esModule: true, loadAsync: async () => undefined }));
jest.mock('@/modules/render/graphics', () => ({
  __esModule: true,
  loadGraphics: async () => jest.requireActual('../drawing').graphics,
}));
