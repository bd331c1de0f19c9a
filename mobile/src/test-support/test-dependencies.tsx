import { View } from 'react-native';

import type { DatePickerProps, Dependencies } from '@/lib/dependencies';
import { AdSlot } from '@/platform/ad-slot';

let storedToken: string | null = null;
let signedOutTokens: string[] = [];
const storedFileNames = new Set<string>();

function DatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}

export const testDependencies = {
  apiUrl: 'http://127.0.0.1',
  tokenStorage: {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
    readSignedOutTokens: async () => signedOutTokens,
    async writeSignedOutTokens(tokens) {
      signedOutTokens = tokens;
    },
  },
  photoPicker: {
    requestPermission: jest.fn(async (): Promise<boolean> => true),
    pickPhotos: jest.fn(async () => ['file:///cache/picked.jpg']),
    recoverPhotos: jest.fn(async (): Promise<string[]> => []),
  },
  photoStorage: {
    async saveFile(fileName) {
      storedFileNames.add(fileName);
    },
    getFileUri: (fileName) => `file:///documents/${fileName}`,
    listFileNames: () => [...storedFileNames],
    deleteFile: (fileName) => storedFileNames.delete(fileName),
    buildUploadBody: async () => new FormData(),
  },
  openSystemSettings: jest.fn(async () => undefined),
  setNativeColorScheme: jest.fn(),
  watchUnhandledErrors: jest.fn(),
  DatePicker,
  AdSlot,
} satisfies Dependencies;
